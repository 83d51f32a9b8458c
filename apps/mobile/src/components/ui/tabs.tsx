import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import { CountBadge, useCountedLabel } from './count-badge';
import { Tappable } from './tappable';
import { Text } from './text';

interface TabItem<Key> {
  key: Key;
  label: string;
  count?: number;
}

interface TabsProps<Key> {
  /** The accessible name of the set. */
  label: string;
  tabs: readonly TabItem<Key>[];
  value: Key;
  onChange: (key: Key) => void;
  className?: string;
}

/** Underlined tabs within a screen. They wrap when they do not fit, so none is hidden. */
export function Tabs<Key extends string>({
  label,
  tabs,
  value,
  onChange,
  className,
}: TabsProps<Key>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cn('flex-row flex-wrap border-b border-line', className)}
    >
      {tabs.map((tab) => (
        <Tab
          key={tab.key}
          tab={tab}
          selected={tab.key === value}
          onPress={() => onChange(tab.key)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  tab: TabItem<string>;
  selected: boolean;
  onPress: () => void;
}

function Tab({ tab: { label, count = 0 }, selected, onPress }: TabProps) {
  return (
    <Tappable
      role="tab"
      label={useCountedLabel(label, count)}
      aria-selected={selected}
      onPress={onPress}
      className={cn(
        'grow flex-row items-center justify-center gap-1.5 border-b-2 px-1',
        selected ? 'border-info-ink' : 'border-transparent',
      )}
    >
      <Text capped variant="label" tone={selected ? 'info' : 'muted'}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
}
