import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it opens a page at a fraction of the cost.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((directory) => NAMES.map((name) => path.join(directory, name)));

export const findBrowser = () =>
  process.env.CHROME_PATH ?? [...onPath, MAC_CHROME].find(existsSync);
