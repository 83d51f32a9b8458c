import type { ReactNode } from 'react';
import { View } from 'react-native';

const COLUMN = 'shrink grow basis-[22rem] gap-4';

/** Side by side at a desk, and one above the other on a phone. */
export function Columns({ first, second }: Record<'first' | 'second', ReactNode>) {
  return (
    <View className="flex-row flex-wrap items-start gap-4">
      <View className={COLUMN}>{first}</View>
      <View className={COLUMN}>{second}</View>
    </View>
  );
}
