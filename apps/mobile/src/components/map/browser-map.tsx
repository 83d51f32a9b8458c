import type { Point } from '@repair/contract/geo';
import { APIProvider, Map, Marker, useApiIsLoaded } from '@vis.gl/react-google-maps';
import type { ReactNode } from 'react';

import { useService } from '@/api/service';
import { useGlide } from '@/hooks/use-glide';
import { useColors, useScheme } from '@/hooks/use-theme';

import type { MapProps } from './map-props';

const DOT = 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0';
const HOUSE = 'M0-12L12-1V11H-12V-1Z';

type BrowserMapProps = MapProps & { standIn: ReactNode };

export default function BrowserMap(props: BrowserMapProps) {
  return (
    <APIProvider apiKey={useService().mapsKey ?? ''}>
      <LoadedMap {...props} />
    </APIProvider>
  );
}

function LoadedMap({ home, technician, stale, frame, standIn }: BrowserMapProps) {
  const colors = useColors();
  const scheme = useScheme();
  if (!useApiIsLoaded()) return standIn;
  return (
    <Map
      center={frame.centre}
      zoom={Math.floor(frame.zoom)}
      colorScheme={scheme === 'dark' ? 'DARK' : 'LIGHT'}
      gestureHandling="none"
      keyboardShortcuts={false}
      clickableIcons={false}
      disableDefaultUI
    >
      <Shape point={home} path={HOUSE} color={colors.danger} />
      {technician ? (
        <Shape point={technician} path={DOT} color={stale ? colors.control : colors.info} />
      ) : null}
    </Map>
  );
}

function Shape({ point, path, color }: { point: Point; path: string; color: string }) {
  const strokeColor = useColors()['on-fill'];
  return (
    <Marker
      position={useGlide(point)}
      clickable={false}
      icon={{ path, fillColor: color, fillOpacity: 1, strokeColor, strokeWeight: 3 }}
    />
  );
}
