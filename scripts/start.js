import { announce, run } from './steps.js';

run('node scripts/build.js');
announce('Starting the demo');
process.argv.splice(2, 0, 'demo');
await import('../dist/cli.js');
