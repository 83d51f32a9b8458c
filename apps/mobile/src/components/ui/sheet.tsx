import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet } from './action-sheet';
import { IconButton } from './icon-button';
import { CappedText, Heading } from './text';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** While true, a stray tap outside does not close it: set it once something has been typed. */
  holdOpen?: boolean;
  testID?: string;
}

/** Rises from the bottom on a phone, and is centred on a wide screen. */
export function Sheet({ open, onClose, title, children, footer, holdOpen, testID }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  return (
    <ActionSheet isOpen useRNModal preventScroll closeOnOverlayClick={!holdOpen} onClose={onClose}>
      <ActionSheet.Backdrop tabIndex={-1} className="absolute inset-0 bg-scrim" />
      <ActionSheet.Content
        aria-label={title}
        focusScope={false}
        testID={testID}
        className="max-h-[90%] w-full max-w-[560px] rounded-t-3xl bg-card md:rounded-3xl"
      >
        <ActionSheet.DragIndicatorWrapper className="items-center pb-1 pt-2 md:opacity-0">
          <ActionSheet.DragIndicator className="h-1 w-16 rounded-full bg-line" />
        </ActionSheet.DragIndicatorWrapper>
        <View className="flex-row items-center gap-2 pl-5 pr-2">
          <Heading capped size="lg" className="flex-1">
            {title}
          </Heading>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-4 px-5 pb-4 pt-1"
        >
          {children}
        </ScrollView>
        {footer ? (
          <View className="gap-3 px-5 pb-4 pt-1">
            <CappedText value>{footer}</CappedText>
          </View>
        ) : null}
        <View style={{ height: insets.bottom }} />
      </ActionSheet.Content>
    </ActionSheet>
  );
}
