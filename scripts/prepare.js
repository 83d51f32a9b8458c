// npm runs this on every install in the checkout too, where there is nothing to do. It names the
// package's source only when it packs it: for `npm pack`, or an install from git or a folder.
import { run } from './steps.js';

if (process.env.npm_package_resolved) {
  run('node scripts/build.js');
  run(
    'npx dts-bundle-generator --silent --no-banner --no-check --export-referenced-types=false' +
      ' --project apps/server/tsconfig.types.json' +
      ' --out-file dist/providers.d.ts apps/server/src/providers/public-types.ts',
  );
}
