import * as Location from 'expo-location';

import type { Reading } from '@/lib/location/reading';
import { toPermission } from '@/lib/permission';

export const readLocationPermission = async () =>
  toPermission(await Location.getForegroundPermissionsAsync());

export const requestLocationPermission = async () =>
  toPermission(await Location.requestForegroundPermissionsAsync());

export const isLocationSwitchedOn = () => Location.hasServicesEnabledAsync();

/** May never settle: the phone has no time-out of its own. */
export const takeReading = (): Promise<Reading> =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });

export const lastReading = (): Promise<Reading | null> => Location.getLastKnownPositionAsync();
