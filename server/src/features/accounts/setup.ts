import { randomUUID } from 'node:crypto';
import type { NewInstitution } from '@school-hr/core/contract/accounts';
import type { Currency } from '@school-hr/core/rules/money';
import { isTimeZone } from '@school-hr/core/rules/zone';
import { randomSecret } from '../../access/keys';
import { sql, type Queryable } from '../../db/sql';
import { conflict, forbidden, invalid } from '../../errors';
import type { Runtime } from '../../runtime';
import { audit } from '../../work/audit';
import { beginWork, transact, type Work } from '../../work/work';
import { institutionFounded } from './events';

function currencyOf(code: string): Currency {
  if (!Intl.supportedValuesOf('currency').includes(code)) {
    throw invalid('currency', 'Enter a currency code such as INR, USD or GBP.');
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  return { code, digits: format.resolvedOptions().maximumFractionDigits ?? 2 };
}

function founding(runtime: Runtime, { name, timezone, currency }: NewInstitution): Work {
  if (!isTimeZone(timezone)) {
    throw invalid('timezone', 'Enter a time zone such as Asia/Kolkata or Europe/London.');
  }
  const ids = { id: randomUUID(), calendarRevision: randomUUID() };
  return beginWork(runtime, { ...ids, name, timezone, currency: currencyOf(currency) });
}

async function insertInstitution(
  work: Work,
  { adminName, adminEmail }: NewInstitution,
): Promise<void> {
  const { id, name, timezone, currency } = work.institution;
  await work.db.run(sql`
    insert into institutions (id, name, timezone, currency, currency_digits)
    values (${id}, ${name}, ${timezone}, ${currency.code}, ${currency.digits})`);
  const added = await work.db.run(sql`
    insert into users (id, institution_id, role, name, email)
    values (${randomUUID()}, ${id}, 'admin', ${adminName}, ${adminEmail})
    on conflict (email) do nothing`);
  if (!added) {
    throw conflict(`${adminEmail} is already in use.`, 'adminEmail');
  }
  const after = { name, timezone, currency: currency.code, adminName, adminEmail };
  audit(work, { action: 'institution.added', recordId: id, after });
  await institutionFounded.emit(work);
}

export async function addInstitution(runtime: Runtime, input: NewInstitution): Promise<void> {
  await transact(founding(runtime, input), work => insertInstitution(work, input));
}

export async function hasInstitution(db: Queryable): Promise<boolean> {
  return Boolean(await db.first(sql`select 1 from institutions limit 1`));
}

/** A new link that replaces any earlier one, or null once there is an institution. */
export async function issueSetupLink({
  database,
  keys,
  publicUrl,
}: Runtime): Promise<string | null> {
  if (await hasInstitution(database)) {
    return null;
  }
  const key = randomSecret();
  await database.run(sql`
    insert into secrets values ('setup', ${keys.digest('setup', key)})
    on conflict (name) do update set value = excluded.value`);
  // Browsers send no fragment, so the key reaches no log.
  return `${publicUrl}/setup#${key}`;
}

export async function setUpFromLink(
  runtime: Runtime,
  key: string,
  input: NewInstitution,
): Promise<void> {
  await transact(founding(runtime, input), async work => {
    const spent = await work.db.run(sql`
      delete from secrets where name = 'setup' and value = ${runtime.keys.digest('setup', key)}`);
    if (!spent || (await hasInstitution(work.db))) {
      throw forbidden(
        'This set-up link has been used or replaced. Use the newest one that the server printed.',
      );
    }
    await insertInstitution(work, input);
  });
}
