import { distanceMetres, type Point } from '@repair/contract/geo';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useGlide } from '@/hooks/use-glide';
import { useColors } from '@/hooks/use-theme';
import { formatDistance } from '@/lib/format';

import type { MapProps } from './map-props';
import { HomePin, PIN_SIZE, TechnicianPin } from './pins';

const GRID = 22;
const RING_GAP = 2 * GRID;
const FILL = { position: 'absolute', left: 0, top: 0 } as const;

const centredOn = ({ x, y }: { x: number; y: number }) =>
  ({ position: 'absolute', left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }) as const;

const gridLines = (through: number, length: number) =>
  Array.from({ length: Math.ceil(length / GRID) + 1 }, (_, n) => (through % GRID) + n * GRID);

/** True in direction and distance. It has no streets, because it knows none. */
export function Plan({ home, technician, stale, approximate, frame, size }: MapProps) {
  return (
    <>
      <Backdrop home={home} approximate={approximate} frame={frame} size={size} />
      {technician ? (
        <Approach home={home} technician={technician} stale={stale} frame={frame} size={size} />
      ) : null}
      <View style={centredOn(frame.project(home))}>
        <HomePin />
      </View>
    </>
  );
}

const Backdrop = memo(function Backdrop({ home, approximate, frame, size }: MapProps) {
  const colors = useColors();
  const { x, y } = frame.project(home);
  const grid = [
    ...gridLines(x, size.width).map((at) => `M${at} 0V${size.height}`),
    ...gridLines(y, size.height).map((at) => `M0 ${at}H${size.width}`),
  ];
  const rings = Array.from({ length: Math.ceil(size.width / RING_GAP) }, (_, n) => n + 1);

  return (
    <Svg {...size} style={FILL}>
      <Path d={grid.join('')} stroke={colors.line} strokeOpacity={0.7} />
      {rings.map((ring) => (
        <Circle
          key={ring}
          cx={x}
          cy={y}
          r={ring * RING_GAP}
          fill={colors.card}
          fillOpacity={ring <= 3 ? 0.3 : 0}
          stroke={colors.control}
          strokeOpacity={0.45 / Math.sqrt(ring)}
        />
      ))}
      <Circle
        cx={x}
        cy={y}
        r={approximate ? RING_GAP : 27}
        fill={colors.danger}
        fillOpacity={0.14}
        stroke={approximate ? colors['danger-ink'] : 'none'}
        strokeDasharray="4 4"
      />
    </Svg>
  );
});

function Approach({ home, technician, stale, frame, size }: MapProps & { technician: Point }) {
  const { t } = useTranslation('tracking');
  const colors = useColors();
  const color = stale ? colors.control : colors['info-ink'];
  const from = frame.project(useGlide(technician));
  const to = frame.project(home);
  // The two pins lie on one diagonal; the compass and the label take the ends of the other.
  const [compassSide, labelSide] =
    (from.x - to.x) * (from.y - to.y) >= 0 ? ['right-3', 'left-2'] : ['left-3', 'right-2'];

  return (
    <>
      <Svg {...size} style={FILL}>
        <Line
          x1={from.x}
          y1={from.y}
          x2={to.x}
          y2={to.y}
          stroke={color}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={from.x} cy={from.y} r={27} fill={color} fillOpacity={stale ? 0 : 0.16} />
      </Svg>
      <View
        className={`absolute bottom-2 rounded-lg border border-line bg-card px-2 py-1 ${labelSide}`}
      >
        <Text variant="caption" tone="body" capped className="font-semibold">
          {t('map.away', { distance: formatDistance(distanceMetres(home, technician) / 1000) })}
        </Text>
      </View>
      <View className={`absolute top-2.5 items-center ${compassSide}`}>
        <Icon as={Navigation2} size={12} tone="muted" filled />
        <Text variant="caption" capped className="font-semibold">
          {t('map.north')}
        </Text>
      </View>
      <View style={centredOn(from)}>
        <TechnicianPin stale={stale} />
      </View>
    </>
  );
}
