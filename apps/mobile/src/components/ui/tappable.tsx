import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { pressOnSpace } from './space-key';

interface TappableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** The accessible name. Start it with the words that are shown. */
  label: string;
  onPress: (() => void) | undefined;
  children: ReactNode;
}

/** The base of every control: named, 48 high at least, and visibly pressed. */
export function Tappable({ label, onPress, disabled, className, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      className={cn('min-h-12 active:opacity-70', disabled && 'opacity-40', className)}
      {...pressOnSpace(disabled ? undefined : onPress)}
      {...props}
    />
  );
}

/** Joins the separate lines of a control into its accessible name. */
export const spokenLines = (...lines: (string | false | null | undefined)[]) =>
  lines.filter(Boolean).join(', ');
