import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, toneClasses } from './tones';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
  testID?: string;
}

export function StatusPill({ label, tone = 'primary', icon, className, testID }: StatusPillProps) {
  return (
    <View
      testID={testID}
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
        toneClasses[tone].wash,
        className,
      )}
    >
      {icon ? <Icon as={icon} size={14} tone={tone} /> : null}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
