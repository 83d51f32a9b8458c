import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet } from './action-sheet';
import { IconButton } from './icon-button';
import type { ActionSheetProps } from './sheet-panel';
import { CappedText, Heading } from './text';

export interface SheetProps extends ActionSheetProps {
  open: boolean;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Rises from the bottom on a phone, and is centred on a wide screen. */
export function Sheet({ open, onClose, title, children, footer, holdOpen, testID }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  return (
    <ActionSheet {...{ title, onClose, holdOpen, testID }}>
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
        {/* A sheet may be opened from a footer. */}
        <CappedText value={false}>{children}</CappedText>
      </ScrollView>
      {footer ? (
        <View className="gap-3 px-5 pb-4 pt-1">
          <CappedText value>{footer}</CappedText>
        </View>
      ) : null}
      <View style={{ height: insets.bottom }} />
    </ActionSheet>
  );
}
