import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { RowText } from './row-text';
import { spokenLines, Tappable } from './tappable';
import { Text } from './text';
import type { Tone } from './tones';

interface ListRowProps {
  label: string;
  hint?: string;
  /** Short grey text at the right. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  /** A pill or a badge. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { label, hint, value, icon, tone, leading, trailing, onPress, testID } = props;
  const className = cn('min-h-14 flex-row items-center gap-3 py-3', props.className);
  const content = (
    <>
      {icon ? <Icon as={icon} tone={tone ?? 'muted'} /> : leading}
      <RowText
        label={label}
        hint={hint}
        tone={tone}
        aside={
          <>
            {value ? (
              <Text tone="muted" className="max-w-full">
                {value}
              </Text>
            ) : null}
            {trailing ? <View className="max-w-full">{trailing}</View> : null}
          </>
        }
      />
    </>
  );

  return onPress ? (
    <Tappable
      label={props.accessibilityLabel ?? spokenLines(label, value, hint)}
      onPress={onPress}
      className={className}
      testID={testID}
    >
      {content}
      <Icon as={ChevronRight} size={18} tone="muted" />
    </Tappable>
  ) : (
    <View className={className} testID={testID}>
      {content}
    </View>
  );
}
