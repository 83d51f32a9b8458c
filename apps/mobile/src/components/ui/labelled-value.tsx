import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface LabelledValueProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  /** Label left and value right, as on a receipt. Otherwise the label is above. */
  inline?: boolean;
  className?: string;
  testID?: string;
}

export function LabelledValue({
  label,
  value,
  icon,
  inline,
  className,
  testID,
}: LabelledValueProps) {
  return (
    <View accessible testID={testID} className={cn('flex-row gap-3', className)}>
      {icon ? <Icon as={icon} size={18} tone="muted" className="pt-0.5" /> : null}
      <View
        className={cn(
          'flex-1',
          inline ? 'flex-row flex-wrap items-center justify-between gap-x-3' : 'gap-0.5',
        )}
      >
        <Text variant="small" className="max-w-full">
          {label}
        </Text>
        <Text tone="heading" className="max-w-full font-medium">
          {value}
        </Text>
      </View>
    </View>
  );
}
