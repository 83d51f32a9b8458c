import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Tappable } from './tappable';
import { type Tone, toneClasses } from './tones';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name; it is not shown. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: 'plain' | 'soft' | 'solid';
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  tone = 'primary',
  variant = 'plain',
  busy = false,
  className,
  ...props
}: IconButtonProps) {
  const ink = variant === 'solid' ? 'on-fill' : tone;
  const ground = { plain: '', soft: toneClasses[tone].wash, solid: toneClasses[tone].fill };
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-full',
        ground[variant],
        className,
      )}
      {...props}
    >
      {busy ? <Spinner tone={ink} /> : <Icon as={icon} size={24} tone={ink} />}
    </Tappable>
  );
}
