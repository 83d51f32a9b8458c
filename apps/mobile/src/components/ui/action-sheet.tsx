import { createActionsheet } from '@gluestack-ui/core/actionsheet/creator';
import { Pressable, View } from 'react-native';

import { type ActionSheetProps, sheetClasses, SheetPanel } from './sheet-panel';

const Unused = () => null;

const Overlay = createActionsheet({
  Root: View,
  Backdrop: Pressable,
  Content: SheetPanel,
  IndicatorWrapper: View,
  DragIndicator: View,
  Item: Unused,
  ItemText: Unused,
  Icon: Unused,
  ScrollView: Unused,
  VirtualizedList: Unused,
  FlatList: Unused,
  SectionList: Unused,
  SectionHeaderText: Unused,
});

export function ActionSheet({ title, onClose, holdOpen, testID, children }: ActionSheetProps) {
  return (
    <Overlay isOpen useRNModal preventScroll closeOnOverlayClick={!holdOpen} onClose={onClose}>
      <Overlay.Backdrop tabIndex={-1} className={sheetClasses.backdrop} />
      <Overlay.Content aria-label={title} focusScope={false} testID={testID}>
        <Overlay.DragIndicatorWrapper className={sheetClasses.grip}>
          <Overlay.DragIndicator className={sheetClasses.handle} />
        </Overlay.DragIndicatorWrapper>
        {children}
      </Overlay.Content>
    </Overlay>
  );
}
