import { Command, Option } from 'commander';

import { runStorm } from './storm';

const FULL = { requests: 2000, technicians: 300, units: 250, kills: 20 };
const SHORT = { requests: 120, technicians: 30, units: 25, kills: 3 };
const DATABASES = ['postgres', 'embedded'];
const FAULTS_SHOWN = 20;

const { short, only, seed } = new Command('npm run storm --')
  .description('Kills servers under load, then audits what they had acknowledged')
  .option('--short', 'a small storm, of about a minute')
  .addOption(new Option('--only <database>').choices(DATABASES))
  .option('--seed <text>', 'decides what people do; timing still varies', '1')
  .parse()
  .opts();

// Exiting is what removes the servers and their data.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const table = {};
let sound = true;

async function stormOn(database) {
  console.log(`A storm on the ${database} database, with seed ${seed}`);
  const { figures, faults } = await runStorm({ database, size: short ? SHORT : FULL, seed });
  for (const [name, value] of Object.entries(figures)) (table[name] ??= {})[database] = value;
  for (const fault of faults.slice(0, FAULTS_SHOWN)) console.error(`${database}: ${fault}`);
  sound &&= faults.length === 0;
}

const databases = only ? [only] : DATABASES;
// A short storm is mostly waiting, so two fit in the time of one.
if (short) await Promise.all(databases.map(stormOn));
else for (const database of databases) await stormOn(database);
console.table(table);
process.exit(sound ? 0 : 1);
