import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedImage } from './picked-image';

/** The system's picker needs no permission. A browser ignores the limit, so count the result. */
export async function chooseImages(selectionLimit: number): Promise<PickedImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}
