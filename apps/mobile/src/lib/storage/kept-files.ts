import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/lib/ids';

const folder = () => new Directory(Paths.document, 'kept');

/**
 * Copies a picked file out of the cache, which the phone may empty, and returns a name to store.
 * Store the name, not the URI: iOS moves the app's folder at each update.
 */
export async function keepFile(uri: string): Promise<string> {
  const source = new File(uri);
  const name = newId() + source.extension;
  folder().create({ idempotent: true });
  await source.copy(new File(folder(), name));
  return name;
}

/** Null if the file is gone. */
export function keptFileUri(name: string): string | null {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export function releaseFile(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export function releaseAllFiles() {
  if (folder().exists) folder().delete();
}
