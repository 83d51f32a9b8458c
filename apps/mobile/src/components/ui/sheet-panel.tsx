import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { AboveKeyboard } from './keyboard';

export interface ActionSheetProps {
  title: string;
  onClose: () => void;
  /** While true, a stray tap outside does not close it: set it once something has been typed. */
  holdOpen?: boolean;
  testID?: string;
  children?: ReactNode;
}

export const sheetClasses = {
  backdrop: 'absolute inset-0 bg-scrim',
  grip: 'items-center pb-1 pt-2 md:opacity-0',
  handle: 'h-1 w-16 rounded-full bg-line',
};

/** gluestack also passes props meant for a motion library; the modal's own fade is enough here. */
export function SheetPanel(props: ViewProps & { ref?: Ref<View> }) {
  const { ref, children, onLayout, testID } = props;
  return (
    <AboveKeyboard>
      <View pointerEvents="box-none" className="flex-1 items-center justify-end md:justify-center">
        <View
          role="dialog"
          aria-label={props['aria-label']}
          accessibilityViewIsModal
          tabIndex={-1}
          className="max-h-[90%] w-full max-w-[560px] rounded-t-3xl bg-card md:rounded-3xl"
          {...{ ref, onLayout, testID }}
        >
          {children}
        </View>
      </View>
    </AboveKeyboard>
  );
}
