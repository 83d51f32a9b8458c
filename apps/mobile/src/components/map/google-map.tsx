import type { Point } from '@repair/contract/geo';
import Constants from 'expo-constants';
import { useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useGlide } from '@/hooks/use-glide';
import { useScheme } from '@/hooks/use-theme';

import type { MapProps } from './map-props';
import { HomePin, TechnicianPin } from './pins';

const CENTRE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Whether this build has a key. Without one, showing a Google map ends the app. */
export const useHasGoogleMap = () =>
  Boolean(Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]);

export function GoogleMap({ home, technician, stale, frame }: MapProps) {
  const scheme = useScheme();
  const camera = useMemo(
    () => ({ center: toCoordinate(frame.centre), zoom: frame.zoom, heading: 0, pitch: 0 }),
    [frame],
  );
  return (
    <MapView
      // The native view reads its theme only once.
      key={scheme}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      camera={camera}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <Marker coordinate={toCoordinate(home)} anchor={CENTRE}>
        <HomePin />
      </Marker>
      {technician ? <TechnicianMarker point={technician} stale={stale} /> : null}
    </MapView>
  );
}

function TechnicianMarker({ point, stale }: { point: Point; stale?: boolean }) {
  return (
    <Marker coordinate={toCoordinate(useGlide(point))} anchor={CENTRE} zIndex={1}>
      <TechnicianPin stale={stale} />
    </Marker>
  );
}
