import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on a loopback port, until the test ends. Answers with the raw mail it takes. */
export async function startMailServer(port: number, options: SMTPServerOptions = {}) {
  const received: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, done) {
      received.push(await text(stream));
      done();
    },
    ...options,
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtp.close(resolve)));
  return received;
}
