#!/usr/bin/env node
import { Command } from 'commander';

import { SetupError } from '#platform/errors';

import manifest from '../../../../package.json';
import { addImportCommands } from './import';

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version);

program
  .command('demo')
  .description('try it, with local stand-ins: nothing real is sent or charged')
  .option('--empty', 'no sample people, places or simulated technicians')
  .option('--in-memory', 'keep the database in memory, and forget it on exit')
  .action(async (options) => (await import('./demo')).runDemo(options));

program
  .command('serve')
  .description('run it for real households')
  .action(async () => (await import('./serve')).runServe());

addImportCommands(program);

program
  .command('copy-to')
  .description('copy the embedded database in DATA_DIR into an empty PostgreSQL')
  .argument('<url>', 'postgres://USER:PASSWORD@HOST/DATABASE')
  .action(async (url) => (await import('./copy-to')).copyTo(url));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
