import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import { Refusal } from '../errors';
import { isLoopback } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  printsToTerminal: boolean;
  send(mail: Mail): Promise<void>;
  /** Reaches the mail server as `send` does, and fails as it does, but sends nothing. */
  rehearse(): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/** Adds our defaults to the address's query, where the operator's own values override them. */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLocal = isLoopback(url.hostname);
  const defaults = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    // Codes never cross a network in clear, and a relay on this machine has no real certificate.
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
  };
  for (const [name, value] of Object.entries(defaults)) {
    url.searchParams.set(name, url.searchParams.get(name) ?? String(value));
  }
  return url.href;
}

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  async function converse(talk: (transport: Transporter) => Promise<unknown>): Promise<void> {
    const { createTransport } = await import('nodemailer');
    try {
      await talk(createTransport(withDefaults(url)));
    } catch (err) {
      log.error({ err }, 'Mail was not sent');
      throw new Refusal(
        503,
        'mail_unavailable',
        'The e-mail could not be sent. Try again shortly.',
      );
    }
  }
  return {
    printsToTerminal: false,
    send: mail => converse(transport => transport.sendMail({ from, ...mail })),
    rehearse: () => converse(transport => transport.verify()),
  };
}

export const terminalMailer: Mailer = {
  printsToTerminal: true,
  async send({ to, subject }) {
    console.log(`Mail for ${to}: ${subject}`);
  },
  async rehearse() {},
};
