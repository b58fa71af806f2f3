import { createServer } from 'node:http';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { boot, type Substitutes } from '../src/boot';
import { beginSignIn } from '../src/features/accounts';
import { createLog } from '../src/log';
import type { Mail } from '../src/mail/mailer';
import { serve } from '../src/serve';
import { readSettings } from '../src/settings';
import { apiClient } from './client';
import { emptyEngine } from './database';
import { withFaults, type Fault } from './standIn';

/** The real server on a loopback port, with a clock that the test moves and a mailbox that it reads. */
export async function startServer(
  environment: NodeJS.ProcessEnv = {},
  substitutes: Substitutes = {},
) {
  let now = new Date('2027-02-01T02:30:00Z');
  const mails: Mail[] = [];
  const faults: Fault[] = [];
  const log = createLog('error');
  const runtime = await boot(readSettings({ PORT: '0', BACKUPS_KEPT: '0', ...environment }), {
    log,
    engine: substitutes.engine ?? (await emptyEngine(log)),
    clock: () => now,
    mailer: {
      printsToTerminal: false,
      async send(mail) {
        mails.push(mail);
      },
      async rehearse() {},
    },
    ...substitutes,
  });
  const { scheduler, stop } = await serve(runtime, app => createServer(withFaults(app, faults)));
  // Only the test decides when the daily jobs run.
  await scheduler.stop();
  const url = runtime.publicUrl;

  return {
    url,
    runtime,
    db: runtime.database,
    mails,
    faults,
    stop,
    runDailyJobs: scheduler.catchUp,
    anonymous: apiClient(url),
    setClock(instant: Date | string) {
      now = new Date(instant);
    },
    codeFor: (email: string) => mails.findLast(mail => mail.to === email)!.subject.slice(0, 6),
    /** Signs in at its first request, and again whenever the clock has outrun its token. */
    clientFor(email: string) {
      let signIn: { at: number; token: Promise<string> } | undefined;
      return apiClient(url, () => {
        if (!signIn || Math.abs(now.getTime() - signIn.at) > 10 * MINUTE_MS) {
          const token = beginSignIn(runtime, email, 'Test').then(pair => pair.accessToken);
          signIn = { at: now.getTime(), token };
        }
        return signIn.token;
      });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
