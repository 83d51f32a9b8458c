import { findBrowser } from './find-browser.js';
import { announce, installPackages, run, runTogether } from './steps.js';

// Every tool here makes much short-lived garbage; with more room for it, each runs sooner.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

installPackages();
if (!findBrowser()) {
  announce('Installing Chromium');
  run('npx playwright install chromium');
}
announce('Lint, formatting and types, beside the build');
await runTogether('node scripts/build.js', 'npm run --silent lint && npm run --silent types');
announce('Server tests, beside the app tests on the iOS and Android presets');
await runTogether('npm run --silent test:server', 'npm run --silent test:app');
announce('Browser tests');
run('npm run --silent test:e2e');
