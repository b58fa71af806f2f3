import type { Logger } from 'pino';
import { Refusal } from '../errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  printsToTerminal: boolean;
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  return {
    printsToTerminal: false,
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport({
          url,
          connectionTimeout: SMTP_TIMEOUT_MS,
          greetingTimeout: SMTP_TIMEOUT_MS,
          socketTimeout: SMTP_TIMEOUT_MS,
        }).sendMail({ from, ...mail });
      } catch (err) {
        log.error({ err }, 'Mail was not sent');
        throw new Refusal(
          503,
          'mail_unavailable',
          'The e-mail could not be sent. Try again shortly.',
        );
      }
    },
  };
}

export const terminalMailer: Mailer = {
  printsToTerminal: true,
  async send({ to, subject }) {
    console.log(`Mail for ${to}: ${subject}`);
  },
};
