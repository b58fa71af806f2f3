import { boot } from '../boot';
import { OperatorError } from '../errors';
import { issueSetupLink } from '../features/accounts';
import { serve, type Serving } from '../serve';
import { isLocalOnly, type Settings } from '../settings';

export function stopOnSignal(serving: Serving): void {
  let stopped: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopped ??= serving.stop().then(() => process.exit(0))));
  }
}

export async function serveCommand(settings: Settings): Promise<void> {
  if (!settings.SMTP_URL && !isLocalOnly(settings)) {
    throw new OperatorError(
      'Others can reach this server, so it must be able to mail sign-in codes. Set SMTP_URL.',
    );
  }
  const runtime = await boot(settings);
  stopOnSignal(await serve(runtime));

  console.log(`School HR is ready at ${runtime.publicUrl}`);
  if (runtime.mailer.printsToTerminal) {
    console.log('SMTP_URL is not set, so sign-in codes are printed here.');
  }
  const setupLink = await issueSetupLink(runtime);
  if (setupLink) {
    console.log(`\nSet up your institution with this one-time link:\n${setupLink}\n`);
  }
}
