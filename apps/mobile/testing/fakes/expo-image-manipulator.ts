import { resettable } from '../resettable';
import { fakeFiles } from './expo-file-system';

/** Each saved image, with the size and format that were asked for. The bytes stay as they were. */
export const fakeManipulator = resettable(() => ({ saved: [] }));

export const SaveFormat = { JPEG: 'jpeg' };

const release = () => undefined;

function manipulate(source) {
  let size;
  async function saveAsync({ format }) {
    const uri = `file:///cache/edited-${fakeManipulator.saved.push({ size, format })}.jpg`;
    fakeFiles.contents.set(uri, fakeFiles.contents.get(source));
    return { uri };
  }
  return {
    resize: (wanted) => (size = wanted),
    renderAsync: async () => ({ saveAsync, release }),
    release,
  };
}

export const ImageManipulator = { manipulate };
