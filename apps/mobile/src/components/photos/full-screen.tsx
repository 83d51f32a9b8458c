import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app, for the camera and for a photo at full size. */
export function FullScreen({ title, onClose, children }: FullScreenProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-2">
          <Heading className="flex-1">{title}</Heading>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Modal>
  );
}
