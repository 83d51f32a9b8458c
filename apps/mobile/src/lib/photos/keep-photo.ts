import { MAX_PHOTO_SIDE } from '@repair/contract/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { keepFile } from '@/lib/storage/kept-files';

import type { PickedImage } from './picked-image';

// Small enough for one bar of signal, and for six to fit in a browser's storage.
const QUALITY = 0.6;

/** Makes a JPEG within the size limit and returns the name of its kept file. */
export async function keepPhoto({ uri, width, height }: PickedImage): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_PHOTO_SIDE) {
      editor.resize(width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
    }
    const image = await editor.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    image.release();
    return await keepFile(jpeg.uri);
  } finally {
    editor.release();
  }
}
