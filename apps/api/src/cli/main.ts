import { ROLES, TIERS } from '@tcscan/contracts/account';
import { GAMES } from '@tcscan/contracts/games';
import { Option, program } from 'commander';
import { Refusal } from '../errors';
import { readSettings } from '../settings';
import type { CommandRequest } from './commands';
import { dispatch } from './dispatch';
import type { ServeOptions } from './serve';
import type { SetupFlags } from './setup';
import { createTerminal } from './terminal';

const terminal = createTerminal();
let succeeded = false;

async function run(command: CommandRequest): Promise<void> {
  succeeded = await dispatch(command, readSettings(process.env), terminal);
}

program
  .name('tcscan')
  .description('Scan trading cards and serve their prices. Reads DATA_DIR and DATABASE_URL.');

program
  .command('serve')
  .description('serve the API, the web app and the support console on PORT')
  .option('--demo', 'add the sample catalog and free plan changes', false)
  .option('--host <host>', 'the address to listen on (default: 127.0.0.1, or all with --https)')
  .option('--https', 'serve phones on this network, with a local certificate', false)
  .action(async (options: ServeOptions) => {
    const settings = readSettings(process.env);
    succeeded = await (await import('./serve')).serve(options, settings, terminal);
  });

program
  .command('setup')
  .description('choose a source of real cards and prices, write it to .env, and fetch them')
  .option('--source <url-or-folder>', 'the source; with this flag, nothing is asked')
  .option('--games <games>', 'such as pokemon,magic (default: all that the source has)')
  .option('--sets <sets>', 'by name, code or number; a game with none named is taken whole')
  .option('--picture-hosts <hosts>', 'hosts that pictures may be fetched from')
  .option('--rates <url-or-file>', "the European Central Bank's exchange rates")
  .option('-y, --yes', "ask nothing, and allow the hosts of the source's pictures")
  .option('--no-sync', 'only check the source and write .env')
  .action(async (flags: SetupFlags) => {
    const settings = readSettings(process.env);
    succeeded = await (await import('./setup')).setup(flags, settings, terminal);
  });

program
  .command('import <paths...>')
  .description('import catalog, price, graded-sale and exchange-rate files, or folders of them')
  .option('--date <YYYY-MM-DD>', 'the day of prices that nothing else dates')
  .action((paths: string[], flags: object) => {
    const pictureHosts = readSettings(process.env).PICTURE_HOSTS;
    return run({ name: 'import', options: { paths, pictureHosts, ...flags } });
  });

program
  .command('sync')
  .description('import what is new at SYNC_SOURCE, as the server does each day')
  .action(() => run({ name: 'sync', options: {} }));

program
  .command('scan <photos...>')
  .description('identify photos and price them')
  .addOption(new Option('--game <game>', 'search one game only').choices(GAMES))
  .option('--all', 'name every card in each photo, such as a binder page')
  .option('--json', 'print one line of JSON a photo')
  .action((photos: string[], flags: object) =>
    run({ name: 'scan', options: { photos, ...flags } }),
  );

program
  .command('user <email>')
  .description('create or change an account')
  .addOption(new Option('--tier <tier>', 'set the tier').choices(TIERS))
  .addOption(new Option('--role <role>', 'set the role').choices(ROLES))
  .option('--print-token', 'print a new session token, alone on standard output')
  .action((email: string, flags: object) => run({ name: 'user', options: { email, ...flags } }));

program
  .command('backup <file>')
  .description('save the embedded database and its files in one archive')
  .action((file: string) => run({ name: 'backup', options: { file } }));

program
  .command('restore <file>')
  .description('put a backup into DATA_DIR; the server must be stopped')
  .option('--replace', 'move the data that is there now aside first', false)
  .action(async (file: string, { replace }: { replace: boolean }) => {
    const settings = readSettings(process.env);
    succeeded = await (await import('./restore')).restore(file, replace, settings, terminal);
  });

program
  .command('move')
  .description(
    'copy the embedded database to DATABASE_URL, and its files to S3; the server must be stopped',
  )
  .action(async () => {
    succeeded = await (await import('./move')).move(readSettings(process.env), terminal);
  });

try {
  await program.parseAsync();
} catch (error) {
  // A refusal or a system error (a folder that cannot be written, say) explains itself.
  if (!(error instanceof Refusal || (error as NodeJS.ErrnoException).syscall)) throw error;
  terminal.note(`tcscan: ${(error as Error).message}`);
}
process.exit(succeeded ? 0 : 1);
