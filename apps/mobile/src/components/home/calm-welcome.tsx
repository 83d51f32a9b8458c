import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Heading, Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-theme';
import { useUser } from '@/stores/session';

/** Fills Home while nothing is open. */
export function CalmWelcome() {
  const { t } = useTranslation('home');
  const [name] = useUser()?.displayName.split(' ') ?? [];
  return (
    <View className="grow items-center justify-center gap-1">
      <View aria-hidden className="pb-3">
        <HouseAndVan />
      </View>
      <Heading size="lg" className="max-w-full text-center">
        {name ? t('calm.greeting', { name }) : t('calm.greeting_no_name')}
      </Heading>
      <Text tone="muted" className="w-full max-w-[20rem] text-center">
        {t('calm.message')}
      </Text>
    </View>
  );
}

function HouseAndVan() {
  const colors = useColors();
  return (
    <Svg width={264} height={132} viewBox="0 0 264 132">
      <Path d="M10 126a122 122 0 0 1 244 0Z" fill={colors['primary-wash']} fillOpacity={0.4} />
      <Path d="M40 126a92 92 0 0 1 184 0Z" fill={colors['primary-wash']} fillOpacity={0.7} />
      <G
        stroke={colors['primary-ink']}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M128 56V36h12v31" fill={colors.card} />
        <Path d="M58 126V74l44-38 44 38v52" fill={colors.card} />
        <Path d="M48 82l54-46 54 46" fill="none" strokeWidth={4} />
        <Path d="M109 126V96a4 4 0 0 1 4-4h16a4 4 0 0 1 4 4v30" fill={colors.danger} />
        <Rect x={71} y={90} width={24} height={21} rx={3} fill={colors['info-wash']} />
        <Path d="M83 90v21" />
        <Circle cx={102} cy={66} r={7} fill={colors['info-wash']} />
        <Path d="M172 118v-15l11-15h46a5 5 0 0 1 5 5v25Z" fill={colors.info} />
        <Path d="M173 103h20V88h-10Z" fill={colors.card} />
        <Path d="M204 102h19" stroke={colors['on-fill']} strokeWidth={3} />
        <Circle cx={187} cy={119} r={6.5} fill={colors.card} />
        <Circle cx={220} cy={119} r={6.5} fill={colors.card} />
        <Path d="M34 126V106" />
        <Circle cx={34} cy={98} r={13} fill={colors['success-wash']} />
        <Path d="M4 126h256M242 98h12M242 108h7" />
      </G>
    </Svg>
  );
}
