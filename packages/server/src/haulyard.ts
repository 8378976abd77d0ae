#!/usr/bin/env node
import { program } from 'commander';
import { OperatorError } from './runtime/operator-error';
import { VERSION } from './version';

// Each command imports its code when it runs, so that the small ones start quickly.
program.name('haulyard').description('Software for roll-off waste haulers').version(VERSION);

program
  .command('start')
  .description('run the server')
  .option('--no-jobs', 'leave mail, syncing and backups to a worker')
  .action(async (options) => (await import('./cli/start')).start(options));

program
  .command('worker')
  .description('run only the jobs, for servers started with --no-jobs')
  .action(async () => (await import('./cli/start')).worker());

program
  .command('doctor')
  .description('check the database, files, backups, address, mail and map')
  .action(async () => (await import('./operations/doctor')).doctor());

program
  .command('backup <file>')
  .description('save the database and all files as one .tar, while the server runs or not')
  .action(async (file) => (await import('./backups/commands')).backUpTo(file));

program
  .command('restore <file-or-folder>')
  .description('check a backup, then replace the data with it')
  .action(async (source) => (await import('./backups/commands')).restoreFrom(source));

program
  .command('demo')
  .description('run the server with a sample company, in a data folder of its own')
  .option('--region <file>', 'an .osm.pbf to use in place of the sample town')
  .action(async (options) => (await import('./demo/command')).demo(options));

program
  .command('region')
  .description('manage the map')
  .command('add <file-or-url>')
  .description('build tiles, the address index and the road graph from an OpenStreetMap .osm.pbf')
  .option('--clip <west,south,east,north>', 'keep only what lies in this box')
  .option('--addresses <file>', 'a CSV of address points that the map lacks')
  .action(async (source, options) => (await import('./maps/commands')).addRegion(source, options));

program
  .command('geocode <query...>')
  .description('look up addresses, printing a line of JSON for each')
  .action(async (queries) => (await import('./maps/commands')).printPlaces(queries));

program
  .command('route <lon,lat> <lon,lat>')
  .description("print a roll-off truck's distance and time between two points")
  // A western longitude starts with a dash.
  .allowUnknownOption()
  .action(async (from, to) => (await import('./maps/commands')).printRoute(from, to));

program
  .command('decode <device> <hex...>')
  .description('read a frame from a teltonika tracker, or a milesight, dragino or dingtek sensor')
  .option('--port <number>', "the LoRaWAN port that a sensor's frame came on")
  .action(async (device, hex, options) =>
    (await import('./fleet/command')).printDecoded(device, hex, options),
  );

program
  .command('plan <file>')
  .description("plan a day's routes from a problem file, printing them as JSON")
  .option('--seconds <n>', 'how long to take', '2')
  .option('--iterations <n>', 'stop after this many instead, for a plan that can be repeated')
  .option('--seed <n>', 'for the random search', '1')
  .action(async (file, options) => (await import('./planner/command')).printPlan(file, options));

program
  .command('import <kind> <file>')
  .description(
    'import customers, prices, containers or orders from CSV or XLSX, or compare a list of tickets',
  )
  .option('--dry-run', 'only print what the file holds, as JSON; needs no database')
  .option('--company <name>', 'whose they are, on a server with several companies')
  .option('--sheet <name>', "the workbook's sheet to read")
  .option('--column <field=letter...>', 'the column that holds a field, such as customer=B')
  .option('--no-headings', 'the first row is already data')
  .option('--date-order <order>', 'monthFirst or dayFirst, where the file leaves it open')
  .option('--decimal-mark <mark>', 'point or comma, where the file leaves it open')
  .option('--weight-unit <unit>', 'lb, kg, shortTon or tonne, where the file leaves it open')
  .option('--job-balances <how>', "included in their customer's balance, or separate")
  .option('--past-rent <state>', 'billed or owed, for containers that are already out')
  .option('--balance-date <date>', 'the day on which opening balances stood, as YYYY-MM-DD')
  .option('--currency <code>', "the file's currency, for a dry run", 'USD')
  .action(async (kind, file, options) =>
    (await import('./imports/command')).importCommand(kind, file, options),
  );

program
  .command('reset-password <email>')
  .description("print a link that sets a user's password")
  .action(async (email) => (await import('./accounts/command')).printResetLink(email));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
