import { createActionsheet } from '@gluestack-ui/core/actionsheet/creator';
import type { Ref } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { AboveKeyboard } from './keyboard';

/** gluestack also passes props meant for a motion library; the modal's own fade is enough here. */
function Panel(props: ViewProps & { ref?: Ref<View> }) {
  const { ref, children, className, onLayout, testID } = props;
  return (
    <AboveKeyboard>
      <View pointerEvents="box-none" className="flex-1 items-center justify-end md:justify-center">
        <View
          role="dialog"
          aria-label={props['aria-label']}
          accessibilityViewIsModal
          tabIndex={-1}
          {...{ ref, className, onLayout, testID }}
        >
          {children}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const Unused = () => null;

export const ActionSheet = createActionsheet({
  Root: View,
  Backdrop: Pressable,
  Content: Panel,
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
