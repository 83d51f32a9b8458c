import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import { type Tone, toneClasses } from './tones';

interface ProgressBarProps {
  /** The accessible name; it is not shown. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ label, value, tone = 'info', className }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn('h-2 overflow-hidden rounded-full bg-line', className)}
    >
      <View
        className={cn('h-full rounded-full', toneClasses[tone].fill)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
