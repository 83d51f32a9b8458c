import { findBrowser } from './find-browser.js';
import { announce, installPackages, run, runTogether } from './steps.js';

installPackages();
if (!findBrowser()) {
  announce('Installing Chromium');
  run('npx playwright install chromium');
}
announce('Lint, formatting and types, beside the build');
await runTogether('node scripts/build.js', 'npm run --silent lint && npm run --silent types');
announce('Server tests');
run('npm run --silent test:server');
announce('App tests on the iOS and Android presets');
run('npm run --silent test:app');
announce('Browser tests');
run('npm run --silent test:e2e');
