// Builds the command and the web app into dist. With --server, only the first.
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { announce, filesUnder, installPackages, run, unlessCurrent } from './steps.js';

const SHARED_INPUTS = [
  'package.json',
  'package-lock.json',
  'scripts/build.js',
  'packages/contract',
];

const EMBEDDED_DATABASE = 'node_modules/@electric-sql/pglite/package.json';

async function buildServer() {
  announce('Building the server');
  const { build } = await import('esbuild');
  const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
  for (const name of existsSync('dist') ? readdirSync('dist') : []) {
    if (name.endsWith('.js')) rmSync(path.join('dist', name));
  }
  await build({
    entryPoints: { cli: 'apps/server/src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Kysely and date-fns are bundled instead: as hundreds of files, they would slow each start.
    external: Object.keys({ ...manifest.dependencies, ...manifest.peerDependencies }),
  });
}

async function buildEmptyDatabase() {
  const { PGlite } = await import('@electric-sql/pglite');
  const database = await PGlite.create();
  await database.exec('checkpoint');
  const archive = await database.dumpDataDir('gzip');
  await database.close();
  writeFileSync('dist/empty-database.tar.gz', Buffer.from(await archive.arrayBuffer()));
}

function buildWebApp() {
  announce('Building the web app (about a minute, the first time)');
  run('npx expo export --platform web --output-dir ../../dist/web', {
    cwd: 'apps/mobile',
    env: {
      APP_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
      WEB_BASE_URL: '/app',
    },
  });
  const quality = Number(process.env.BROTLI_QUALITY ?? constants.BROTLI_MAX_QUALITY);
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|css|html|ico)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
    );
  }
}

installPackages();
await unlessCurrent('dist/.server-stamp', [...SHARED_INPUTS, 'apps/server'], buildServer);
await unlessCurrent('dist/.database-stamp', [EMBEDDED_DATABASE], buildEmptyDatabase);
if (!process.argv.includes('--server')) {
  await unlessCurrent('dist/.web-stamp', [...SHARED_INPUTS, 'apps/mobile'], buildWebApp);
}
