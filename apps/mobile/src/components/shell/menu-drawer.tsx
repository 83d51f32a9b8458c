import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';

import { MenuPanel } from './menu-panel';

export function MenuDrawer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('navigation.menu')}
      onRequestClose={onClose}
    >
      <View className="flex-1 flex-row bg-scrim">
        <MenuPanel onClose={onClose} />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1" />
      </View>
    </Modal>
  );
}
