import { useEffect, useImperativeHandle } from 'react';

import { permissionOf, resettable } from '../resettable';

/** `picture` is what the shutter gives, as `{uri, width, height}`. */
export const fakeCamera = resettable(() => ({
  picture: null,
  permission: 'undetermined',
  answer: 'granted',
}));

export const Camera = { requestCameraPermissionsAsync: permissionOf(fakeCamera).request };

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => fakeCamera.picture }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}
