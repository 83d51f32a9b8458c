import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { RowText } from './row-text';
import { Spinner } from './spinner';
import { Tappable } from './tappable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

interface ToggleFrameProps extends ToggleRowProps {
  role: 'switch' | 'checkbox';
  before?: ReactNode;
  after?: ReactNode;
}

function ToggleFrame({
  hint,
  icon,
  value,
  onChange,
  busy = false,
  before,
  after,
  className,
  ...props
}: ToggleFrameProps) {
  return (
    <Tappable
      aria-checked={value}
      aria-busy={busy}
      accessibilityHint={hint}
      onPress={busy ? undefined : () => onChange(!value)}
      className={cn('flex-row items-center gap-3 py-3', className)}
      {...props}
    >
      {before}
      {icon ? <Icon as={icon} tone="muted" /> : null}
      <RowText label={props.label} hint={hint} />
      {busy ? <Spinner /> : null}
      {after}
    </Tappable>
  );
}

export function SwitchRow(props: ToggleRowProps) {
  const track = props.value ? 'items-end bg-success' : 'items-start bg-control';
  return (
    <ToggleFrame
      role="switch"
      after={
        <View className={cn('h-8 w-13 justify-center rounded-full px-1', track)}>
          <View className="h-6 w-6 rounded-full bg-on-fill" />
        </View>
      }
      {...props}
    />
  );
}

export function CheckboxRow(props: ToggleRowProps) {
  return <ToggleFrame role="checkbox" before={<Tick checked={props.value} />} {...props} />;
}

export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View
      className={cn(
        'h-6 w-6 items-center justify-center border-2',
        round ? 'rounded-full' : 'rounded-md',
        checked ? 'border-info bg-info' : 'border-control bg-card',
      )}
    >
      {checked ? <Icon as={Check} size={16} tone="on-fill" /> : null}
    </View>
  );
}
