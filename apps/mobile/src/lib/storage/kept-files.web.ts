import { newId } from '@/lib/ids';
import { accountStorage } from '@/lib/storage/account-storage';

// A browser's storage holds about 5 MB. A file that does not fit lasts until the page is reloaded.
const inMemory = new Map<string, string>();

const toDataUrl = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export async function keepFile(uri: string): Promise<string> {
  const name = `file-${newId()}`;
  const dataUrl = await toDataUrl(await (await fetch(uri)).blob());
  inMemory.set(name, dataUrl);
  accountStorage.write(name, dataUrl);
  return name;
}

export const keptFileUri = (name: string) =>
  inMemory.get(name) ?? accountStorage.read<string>(name);

export function releaseFile(name: string) {
  inMemory.delete(name);
  accountStorage.remove(name);
}

export const releaseAllFiles = () => inMemory.clear();
