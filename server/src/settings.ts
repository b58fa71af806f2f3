import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors';

const folder = z.string().transform(path => resolve(path));

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const proxyAddress = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Give "loopback", addresses or ranges such as 10.0.0.0/8',
);
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Give SHA-256 fingerprints as keytool prints them');

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXIES: listOf(proxyAddress),
  DATA_DIR: folder.prefault('data'),
  DATABASE_URL: z.string().optional(),
  BACKUP_DIR: folder.optional(),
  BACKUPS_KEPT: z.coerce.number().int().min(0).default(7),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('School HR <no-reply@localhost>'),
  IOS_APP_IDS: listOf(z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Give TEAMID.bundle.id')),
  ANDROID_APP_ID: z.string().default('com.schoolhr'),
  ANDROID_CERT_FINGERPRINTS: listOf(fingerprint),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environment>;

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new OperatorError(`A setting is not valid.\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

/** True when neither the listening address nor a proxy lets anyone else reach the server. */
export function isLocalOnly({ HOST, PUBLIC_URL, TRUSTED_PROXIES }: Settings): boolean {
  const publicHost = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : HOST;
  return isLoopback(HOST) && isLoopback(publicHost) && TRUSTED_PROXIES.length === 0;
}
