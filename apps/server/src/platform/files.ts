import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Context } from './context';

const fileOf = ({ settings }: Context, id: string) => path.join(settings.dataDir, 'media', id);

/** `id` is a UUID of the server's own. Call it before the row that names the file commits. */
export async function storeFile(context: Context, id: string, content: Buffer) {
  const file = fileOf(context, id);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, content, { flush: true, mode: 0o600 });
}

export const readStoredFile = (context: Context, id: string) =>
  createReadStream(fileOf(context, id));

export const removeStoredFile = (context: Context, id: string) =>
  rm(fileOf(context, id), { force: true });
