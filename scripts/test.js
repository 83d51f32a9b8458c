import { findBrowser } from './find-browser.js';
import { announce, run } from './steps.js';

run('node scripts/build.js');
if (!findBrowser()) {
  announce('Installing Chromium');
  run('npx playwright install chromium');
}
announce('Lint and formatting');
run('npm run --silent lint');
announce('Types');
run('npm run --silent types');
announce('Server tests');
run('npm run --silent test:server');
announce('App tests on the iOS and Android presets');
run('npm run --silent test:app');
announce('Browser tests');
run('npm run --silent test:e2e');
