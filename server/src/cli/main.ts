import { program } from 'commander';
import { OperatorError, Refusal } from '../errors';
import { readSettings, type Settings } from '../settings';

// Each command is loaded when it is called, so that none pays for the others at start.
const settings = (): Settings => readSettings(process.env);

program.name('school-hr').description('Check-in, leave, payroll and evaluations for schools');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serveCommand(settings()));

program
  .command('init')
  .description('add an institution and its first Admin')
  .requiredOption('--name <name>', 'the institution’s name')
  .requiredOption('--timezone <zone>', 'such as Asia/Kolkata')
  .requiredOption('--currency <code>', 'such as INR')
  .requiredOption('--admin-name <name>')
  .requiredOption('--admin-email <address>')
  .action(async (options: unknown) => (await import('./init')).initCommand(settings(), options));

program
  .command('demo')
  .description('serve a made-up school from a temporary folder')
  .option('--lan', 'serve HTTPS to phones on the same network')
  .action(async (options: { lan?: boolean }) =>
    (await import('./demo')).demoCommand(settings(), options),
  );

program
  .command('backup <file>')
  .description('write everything to a file that either database restores')
  .action(async (file: string) => (await import('./backup')).backupCommand(settings(), file));

program
  .command('restore <file>')
  .description('fill an empty database from a backup')
  .action(async (file: string) => (await import('./backup')).restoreCommand(settings(), file));

try {
  await program.parseAsync();
} catch (error) {
  const isFromSystem = error instanceof Error && 'syscall' in error;
  const isExplained = error instanceof OperatorError || error instanceof Refusal || isFromSystem;
  console.error(isExplained ? (error as Error).message : error);
  process.exit(1);
}
