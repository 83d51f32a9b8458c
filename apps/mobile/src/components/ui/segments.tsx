import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { memo } from 'react';
import { View } from 'react-native';

import { type Tone, toneClasses } from './tones';

interface SegmentsProps {
  total: number;
  filled: number;
  tone?: Tone;
  className?: string;
}

/** Progress through stages. Decoration only: words beside it say the same. */
export const Segments = memo(function Segments({
  total,
  filled,
  tone = 'info',
  className,
}: SegmentsProps) {
  return (
    <View aria-hidden className={cn('flex-row gap-1.5', className)}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={cn(
            'h-1 flex-1 rounded-full',
            index < filled ? toneClasses[tone].fill : 'bg-line',
          )}
        />
      ))}
    </View>
  );
});
