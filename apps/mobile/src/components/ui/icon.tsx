import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-theme';

import { type Ink, inks, type Tone, toneClasses } from './tones';

interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: Ink;
  /** Paints the inside too, as for a chosen star. */
  filled?: boolean;
  className?: string;
}

/** Decoration only: the words beside an icon, or its control's name, carry the meaning. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 20,
  tone = 'body',
  filled,
  className,
}: IconProps) {
  const color = useColors()[inks[tone].token];
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
});

interface IconDiscProps {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
  solid?: boolean;
  className?: string;
}

export const IconDisc = memo(function IconDisc({
  as,
  tone = 'primary',
  size = 40,
  solid,
  className,
}: IconDiscProps) {
  const ground = toneClasses[tone][solid ? 'fill' : 'wash'];
  return (
    <View
      className={cn('items-center justify-center rounded-full', ground, className)}
      style={{ width: size, height: size }}
    >
      <Icon as={as} size={size / 2} tone={solid ? 'on-fill' : tone} />
    </View>
  );
});
