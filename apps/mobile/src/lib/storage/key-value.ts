export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  keys(): string[];
}

/** What was stored, or null if there is nothing or it is damaged. */
export function parseStored<Value>(json: string | null | undefined): Value | null {
  try {
    return JSON.parse(json ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
