import { useEffect, useRef } from 'react';
import { Modal, PanResponder, Pressable, View } from 'react-native';

import { type ActionSheetProps, sheetClasses, SheetPanel } from './sheet-panel';

const SWIPE_TO_CLOSE = 60;

/** The browser's modal already holds the focus. gluestack would add 60 kB to the first load. */
export function ActionSheet({ title, onClose, holdOpen, testID, children }: ActionSheetProps) {
  const panel = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (!panel.current?.contains(document.activeElement)) panel.current?.focus();
  }, []);

  const swipe = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderRelease(_event, { dy }) {
      if (dy > SWIPE_TO_CLOSE) onClose();
    },
  });

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={holdOpen ? undefined : onClose}
        className={sheetClasses.backdrop}
      />
      <SheetPanel ref={panel} aria-label={title} testID={testID}>
        <View className={sheetClasses.grip} {...swipe.panHandlers}>
          <View className={sheetClasses.handle} />
        </View>
        {children}
      </SheetPanel>
    </Modal>
  );
}
