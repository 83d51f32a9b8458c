import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { expect, test } from 'vitest';

import { runCli } from '#testing/demo-process';
import { POSTGRES_URL } from '#testing/postgres';
import { databaseForTest, folderForTest } from '#testing/scratch';

const ROWS = Number(process.env.IMPORT_ROWS ?? 20_000);
const MAX_BYTES = 500e6;
const REPORT_PEAK = `process.on('exit', () => console.log('peak', process.resourceUsage().maxRSS))`;

const nameOf = (street) => `Elm${street}`.replace(/\d/g, (digit) => 'bdfgklmprv'[digit]);

/** Houses of 20,000 streets in no useful order, as in a county's file. */
function* addressLines() {
  yield 'LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE\n';
  for (let row = 0; row < ROWS; row++) {
    const street = (row * 7919) % 20_000;
    const number = 1 + Math.floor(row / 20_000);
    const [lng, lat] = [-71.11 + number / 1e5, 42.36 + street / 1e6].map((n) => n.toFixed(6));
    yield `${lng},${lat},${number},${nameOf(street)} St,Cambridge,MA,02139\n`;
  }
}

test(`a first import of ${ROWS} rows stays under 500 MB`, { timeout: 1_800_000 }, async () => {
  const folder = folderForTest();
  const file = path.join(folder, 'addresses.csv');
  await pipeline(addressLines, createWriteStream(file));
  const started = performance.now();
  const { stdout, stderr } = runCli(['import', 'addresses', file], {
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: POSTGRES_URL && (await databaseForTest()),
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(REPORT_PEAK)}`,
  });
  const seconds = Math.round((performance.now() - started) / 1000);
  expect(stdout.replaceAll(',', ''), stderr).toContain(`Added: ${ROWS}.`);
  const peak = /peak (\d+)/.exec(stdout)[1] * 1024;
  if (process.env.IMPORT_ROWS)
    process.stdout.write(`${seconds} s, ${Math.round(peak / 1e6)} MB at the peak\n`);
  expect(peak).toBeLessThan(MAX_BYTES);
});
