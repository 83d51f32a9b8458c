import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './text';
import { type Tone, toneClasses } from './tones';

const LARGEST_SHOWN = 99;

interface CountBadgeProps {
  count: number;
  tone?: Tone;
  className?: string;
}

/** Draws nothing at zero. Put the count in its control's name with `useCountedLabel`. */
export function CountBadge({ count, tone = 'danger', className }: CountBadgeProps) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={cn(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        toneClasses[tone].fill,
        className,
      )}
    >
      <Text variant="caption" tone="on-fill" className="font-bold" capped>
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

export function useCountedLabel(label: string, count: number) {
  const { t } = useTranslation();
  return count > 0 ? t('counted', { label, count }) : label;
}
