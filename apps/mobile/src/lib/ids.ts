import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID, made by hand because a browser on plain HTTP has no `randomUUID`. */
export function newId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(30)), (byte) => (byte % 16).toString(16));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => hex.pop() ?? '0');
}
