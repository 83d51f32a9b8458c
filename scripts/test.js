import { spawnSync } from 'node:child_process';

import { announce, run } from './steps.js';

const BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findBrowser() {
  const paths = BROWSERS.map((name) =>
    spawnSync('sh', ['-c', 'command -v "$0"', name], { encoding: 'utf8' }).stdout?.trim(),
  );
  const found = process.env.CHROME_PATH ?? paths.find(Boolean);
  if (found) return { CHROME_PATH: found };
  announce('Installing Chromium');
  run('npx playwright install chromium');
  return {};
}

run('node scripts/build.js');
const browser = findBrowser();
announce('Lint and formatting');
run('npm run --silent lint');
announce('Types');
run('npm run --silent types');
announce('Server tests');
run('npm run --silent test:server');
announce('App tests on the iOS and Android presets');
run('npm run --silent test:app');
announce('Browser tests');
run('npm run --silent test:e2e', { env: browser });
