import type { Command } from 'commander';

const DEMO_HELP = "with no DATA_DIR, fill the demo's folder in place of serve's";

export function addImportCommands(program: Command) {
  const command = program.command('import').description("load a region's addresses or roads");

  command
    .command('addresses')
    .description('load address points from an OpenAddresses-style CSV file')
    .argument('<file>', 'a CSV file with LON, LAT, NUMBER, STREET, CITY, REGION and POSTCODE')
    .option('--demo', DEMO_HELP)
    .option('--replace', 'forget the addresses loaded before')
    .action(async (file, options) =>
      (await import('./import-region')).loadAddresses(file, options),
    );

  command
    .command('roads')
    .description('build routing tiles from an OpenStreetMap extract')
    .argument('<file>', 'an .osm.pbf file')
    .option('--demo', DEMO_HELP)
    .action(async (file, options) => (await import('./import-region')).loadRoads(file, options));
}
