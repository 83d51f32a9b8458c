import { launchCameraAsync } from 'expo-image-picker';

import type { CameraControls } from './use-camera';

/** A phone's browser opens its own camera for this; any other offers its files. */
export const useCamera = (): CameraControls => ({
  takePhoto: async () => (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [],
  viewfinder: null,
});
