import { permissionOf, resettable } from '../resettable';

/** `assets` is what the user picks next, as `{uri, width, height}`; none means that they cancel. */
export const fakeImagePicker = resettable(() => ({
  assets: [],
  permission: 'granted',
  answer: 'granted',
}));

const pick = async () =>
  fakeImagePicker.assets.length > 0
    ? { canceled: false, assets: fakeImagePicker.assets }
    : { canceled: true, assets: null };

export const launchImageLibraryAsync = pick;
export const launchCameraAsync = pick;
export const requestCameraPermissionsAsync = permissionOf(fakeImagePicker).request;
