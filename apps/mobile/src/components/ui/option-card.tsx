import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';

import { IconDisc } from './icon';
import { RowText } from './row-text';
import { Tappable } from './tappable';
import { Tick } from './toggle-rows';
import type { Tone } from './tones';

interface OptionCardProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several may be chosen. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function OptionCard({
  hint,
  icon,
  iconTone,
  selected,
  role = 'radio',
  className,
  ...props
}: OptionCardProps) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      accessibilityHint={hint}
      className={cn(
        'min-h-14 flex-row items-center gap-3 rounded-xl border-2 p-3',
        selected ? 'border-info bg-info-wash' : 'border-line bg-card',
        className,
      )}
      {...props}
    >
      {icon ? <IconDisc as={icon} tone={iconTone} /> : null}
      <RowText label={props.label} hint={hint} />
      <Tick checked={selected} round={role === 'radio'} />
    </Tappable>
  );
}

/** Names a set of OptionCards or Chips of which one is chosen. */
export function OptionGroup({ label, className, ...props }: ViewProps & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label} className={cn('gap-2', className)} {...props} />
  );
}
