import { resettable } from '../resettable';
import { fakeFiles } from './expo-file-system';

/** `file` is what the user picks next, as `{name, mimeType, content}`; null means that they cancel. */
export const fakeDocumentPicker = resettable(() => ({ file: null }));

export async function getDocumentAsync() {
  if (!fakeDocumentPicker.file) return { canceled: true, assets: null };
  const { name, mimeType, content } = fakeDocumentPicker.file;
  const uri = `file:///cache/${name}`;
  fakeFiles.contents.set(uri, content);
  return { canceled: false, assets: [{ uri, name, mimeType, size: content.length }] };
}
