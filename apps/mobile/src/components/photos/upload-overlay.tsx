import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { UnsentItem } from '@/hooks/use-unsent';

interface UploadOverlayProps extends Pick<UnsentItem<unknown>, 'state' | 'progress'> {
  name: string;
}

/** Marks a thumbnail that the server does not have yet. */
export function UploadOverlay({ name, state, progress }: UploadOverlayProps) {
  const { t } = useTranslation('photos');
  return (
    <View pointerEvents="none" className="absolute inset-0 justify-end p-2">
      {state === 'sending' ? (
        <ProgressBar label={t('upload.progress', { name })} value={progress} />
      ) : (
        <IconDisc
          solid
          size={28}
          as={state === 'refused' ? CircleAlert : Clock}
          tone={state === 'refused' ? 'danger' : 'warning'}
        />
      )}
    </View>
  );
}
