import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Leave it out for a chip that acts, such as a suggestion. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  className?: string;
  testID?: string;
}

/** Lay chips out in a view with `flex-row flex-wrap gap-2`. */
export function Chip({ icon, selected, role = 'checkbox', className, ...props }: ChipProps) {
  const glyph = selected ? Check : icon;
  const ink = selected ? 'info' : 'body';
  return (
    <Tappable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      className={cn(
        'max-w-full flex-row items-center gap-1.5 rounded-3xl border px-4 py-2',
        selected ? 'border-info bg-info-wash' : 'border-control bg-card',
        className,
      )}
      {...props}
    >
      {glyph ? <Icon as={glyph} size={16} tone={ink} /> : null}
      <Text variant="label" tone={ink} className="shrink font-medium">
        {props.label}
      </Text>
    </Tappable>
  );
}
