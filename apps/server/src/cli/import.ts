import type { Command } from 'commander';

export function addImportCommands(program: Command) {
  program.command('import').description('load a region');
}
