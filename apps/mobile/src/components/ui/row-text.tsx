import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { Ink } from './tones';

interface RowTextProps {
  label: string;
  hint?: string;
  tone?: Ink;
  /** At the right, or underneath where it would squeeze the text. */
  aside?: ReactNode;
}

/** The two lines that every kind of row has. */
export function RowText({ label, hint, tone = 'heading', aside }: RowTextProps) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="shrink grow basis-[7rem] gap-0.5">
        <Text tone={tone} className="font-medium">
          {label}
        </Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
      {aside}
    </View>
  );
}
