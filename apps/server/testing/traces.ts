import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

export function mediaFiles({ dataDir }) {
  const folder = path.join(dataDir, 'media');
  return existsSync(folder) ? readdirSync(folder).map((name) => path.join(folder, name)) : [];
}

/** The tables, and `media`, that hold any of these texts. Tables are found by introspection. */
export async function placesHolding(world, texts) {
  const holds = (content) =>
    texts.some((text) => content.toLowerCase().includes(String(text).toLowerCase()));
  const places = [];
  for (const { name } of await world.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(world.db);
    if (holds(JSON.stringify(rows))) places.push(name);
  }
  if (mediaFiles(world).some((file) => holds(readFileSync(file, 'latin1')))) places.push('media');
  return places.sort();
}
