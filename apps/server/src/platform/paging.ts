import { commonErrors } from '@repair/contract/errors';
import { id, PAGE_SIZE } from '@repair/contract/fields';
import { sql } from 'kysely';

import { Refusal } from './errors';

/** One more than a page, to learn whether there is another. */
export const PAGE_PROBE = PAGE_SIZE + 1;

export interface Cursor {
  at: Date;
  id: string;
}

export function readCursor(cursor: string | undefined): Cursor | undefined {
  if (!cursor) return undefined;
  const [, milliseconds, rowId] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  const parsedId = id.safeParse(rowId);
  if (!parsedId.success) throw new Refusal(commonErrors.bad_cursor, { field: 'cursor' });
  return { at: new Date(Number(milliseconds)), id: parsedId.data };
}

const beyond =
  (comparison: '<' | '>') =>
  (cursor: Cursor | undefined, timeColumn: string, idColumn = 'id') =>
    cursor
      ? sql<boolean>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) ${sql.raw(comparison)} (${cursor.at}, ${cursor.id})`
      : sql<boolean>`true`;

/** Conditions for the rows of the next page. With no cursor, every row meets them. */
export const olderThan = beyond('<');
export const newerThan = beyond('>');

/** For rows ordered by a time and then by id. */
export function toPage<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: last && `${timeOf(last).getTime()}_${last.id}`,
  };
}
