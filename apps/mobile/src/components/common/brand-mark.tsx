import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import mark from '@/lib/theme/brand-mark.json';
import { colors } from '@/lib/theme/tokens';

/** The app's icon, the same in both themes. */
export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <Rect width={mark.size} height={mark.size} rx={22} fill={colors.light.primary} />
        <G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
          <Path d={mark.pulse} stroke={colors.dark['danger-ink']} />
          <Path d={mark.house} stroke={colors.light['on-fill']} />
        </G>
      </Svg>
    </View>
  );
}
