import { DEFAULT_LANGUAGE } from '@repair/contract/languages';
import { sql } from 'kysely';

import type { Database } from '#platform/database/tables';
import { SetupError } from '#platform/errors';
import { translate } from '#platform/texts';

import type { AddressRow } from './address-file';
import { type AddressPoint, storeAddressPoints } from './address-points';
import { createRowReader, type SkipReason } from './address-row';
import { loadZipCodes } from './zip-codes';

interface ImportOptions {
  country: string;
  /** Forget the addresses loaded before. */
  replace?: boolean;
  onProgress?(rowsRead: number): void;
}

interface ImportReport {
  read: number;
  added: number;
  /** Loaded before, or repeated in the file, as a building is for each of its flats. */
  repeated: number;
  skipped: Map<SkipReason, { count: number; firstRow: number }>;
}

const BATCH_ROWS = 2000;

export const describeSkipped = ({ skipped }: ImportReport) =>
  [...skipped].map(([reason, rows]) =>
    translate(DEFAULT_LANGUAGE, 'places:import.skipped', {
      ...rows,
      reason: translate(DEFAULT_LANGUAGE, `places:import.reasons.${reason}`),
    }),
  );

/** One transaction: a file that fails part-way, or has no usable row, changes nothing. */
export async function importAddresses(
  database: Database,
  rows: AsyncIterable<AddressRow>,
  { country, replace, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const toPoint = createRowReader(await loadZipCodes(country), country);
  const report: ImportReport = { read: 0, added: 0, repeated: 0, skipped: new Map() };

  await database.transaction().execute(async (db) => {
    const batch: AddressPoint[] = [];
    async function flush() {
      const added = await storeAddressPoints(db, batch);
      report.added += added;
      report.repeated += batch.splice(0).length - added;
      onProgress?.(report.read);
    }

    if (replace) await sql`delete from address_points; delete from streets`.execute(db);
    for await (const { line, cells } of rows) {
      report.read += 1;
      const point = toPoint(cells);
      if (typeof point === 'string') {
        const { count, firstRow } = report.skipped.get(point) ?? { count: 0, firstRow: line };
        report.skipped.set(point, { count: count + 1, firstRow });
      } else if (batch.push(point) === BATCH_ROWS) await flush();
    }
    await flush();
    if (report.added + report.repeated === 0) {
      throw new SetupError(
        [
          translate(DEFAULT_LANGUAGE, 'places:import.nothing_usable'),
          ...describeSkipped(report),
        ].join('\n'),
      );
    }
  });
  await sql`analyze streets, address_points`.execute(database);
  return report;
}
