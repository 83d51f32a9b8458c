import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';

import { CountBadge, useCountedLabel } from './count-badge';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Tappable } from './tappable';
import { Text } from './text';
import { type Tone, toneClasses } from './tones';

const sizes = {
  md: { box: 'min-h-12 rounded-lg', text: 'text-base', icon: 20 },
  lg: { box: 'min-h-14 rounded-xl', text: 'text-lg', icon: 22 },
  xl: { box: 'min-h-18 rounded-xl', text: 'text-xl font-bold', icon: 28 },
};

const grounds = {
  solid: (tone: Tone) => toneClasses[tone].fill,
  soft: (tone: Tone) => toneClasses[tone].wash,
  outline: (tone: Tone) => cn('border bg-card', toneClasses[tone].border),
  link: () => 'px-2',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: keyof typeof grounds;
  /** 48, 56 and 72 high. Emergency actions are `lg` or more. */
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Unread things behind the button. */
  count?: number;
  /** A fuller name, where the label alone does not say which one. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  variant = 'solid',
  size = 'md',
  icon,
  busy = false,
  count = 0,
  accessibilityLabel = label,
  className,
  ...props
}: ButtonProps) {
  const ink = variant === 'solid' ? 'on-fill' : tone;
  const look = sizes[size];
  return (
    <Tappable
      label={useCountedLabel(accessibilityLabel, count)}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 px-4 py-2',
        look.box,
        grounds[variant](tone),
        className,
      )}
      {...props}
    >
      {busy ? <Spinner tone={ink} /> : null}
      {icon && !busy ? <Icon as={icon} size={look.icon} tone={ink} /> : null}
      <Text tone={ink} className={cn('shrink text-center font-semibold', look.text)}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
}
