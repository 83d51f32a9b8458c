import { View } from 'react-native';

import { Text } from './text';
import type { Ink } from './tones';

interface RowTextProps {
  label: string;
  hint?: string;
  tone?: Ink;
}

/** The two lines that every kind of row has. */
export function RowText({ label, hint, tone = 'heading' }: RowTextProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text tone={tone} className="font-medium">
        {label}
      </Text>
      {hint ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
