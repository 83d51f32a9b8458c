import { distanceMetres } from '@repair/contract/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance } from '@/lib/format';
import { fitView, outgrowsFrame } from '@/lib/map/geometry';
import { useIsOnline } from '@/stores/connection';

import { GoogleMap, useHasGoogleMap } from './google-map';
import type { Markers } from './map-props';
import { Plan } from './plan';

const HEIGHT = 200;
const PADDING = 38;
/** Until the view has been measured. */
const PHONE_WIDTH = 356;

/** A home and the technician on the way to it: on Google's map with a key, else on a plan. */
export function JobMap(markers: Markers) {
  const { t } = useTranslation('tracking');
  const { technician } = markers;
  const { lat, lng } = markers.home;
  const home = useMemo(() => ({ lat, lng }), [lat, lng]);
  const [size, setSize] = useState({ width: PHONE_WIDTH, height: HEIGHT });
  const [framed, setFramed] = useState(technician ?? home);
  if (technician && outgrowsFrame(home, framed, technician)) setFramed(technician);
  const frame = useMemo(() => fitView(home, framed, size, PADDING), [home, framed, size]);

  const hasGoogleMap = useHasGoogleMap();
  const Ground = useIsOnline() && hasGoogleMap ? GoogleMap : Plan;
  const distance = technician && formatDistance(distanceMetres(home, technician) / 1000);
  const label = markers.stale ? 'map.last_seen' : 'map.with_technician';

  return (
    <View
      accessible
      role="img"
      aria-label={distance ? t(label, { distance }) : t('map.home_only')}
      testID="job-map"
      className="overflow-hidden rounded-xl border border-line bg-inset"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing.
        if (layout.width > 0) setSize({ width: layout.width, height: HEIGHT });
      }}
    >
      <Ground {...markers} home={home} frame={frame} size={size} />
    </View>
  );
}
