import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { addSeconds, HOUR } from './clock';
import type { Context } from './context';

const fileOf = ({ settings }: Context, id: string) => path.join(settings.dataDir, 'media', id);

/**
 * `id` is a UUID of the server's own. Call it before the transaction whose row names the file. If
 * that never commits, the check that is noted here removes the file.
 */
export async function storeFile(context: Context, id: string, content: Buffer) {
  await context.db
    .insertInto('file_checks')
    .values({ file_id: id, check_at: addSeconds(context.clock.now(), HOUR) })
    .execute();
  const file = fileOf(context, id);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, content, { flush: true, mode: 0o600 });
}

export const readStoredFile = (context: Context, id: string) =>
  createReadStream(fileOf(context, id));

export const removeStoredFile = (context: Context, id: string) =>
  rm(fileOf(context, id), { force: true });
