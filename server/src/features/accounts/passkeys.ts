import type { Page } from '@school-hr/core/contract/fields';
import {
  SIGN_IN_NOT_RECENT,
  type Passkey,
  type passkeyRoutes,
} from '@school-hr/core/contract/passkeys';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { wallClock } from '@school-hr/core/rules/zone';
import { RateLimit } from '../../access/rateLimit';
import { scoped, type Owner, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { sql } from '../../db/sql';
import { conflict, invalid, Refusal } from '../../errors';
import { audit } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { describeDevice } from './deviceName';
import {
  ALGORITHMS,
  CEREMONY_MS,
  issueChallenge,
  relyingPartyId,
  spendChallenge,
  verifyAttestation,
} from './webAuthn';

const RECENT_MS = 15 * MINUTE_MS;
const MOST_PASSKEYS = 10;

const attemptsPerUser = new RateLimit('new passkeys', 30, 15);

interface PasskeyRow extends Owner {
  id: string;
  name: string;
  createdAt: string;
  usedAt: string | null;
}

const COLUMNS = sql`p.id, p.name, p.created_at, p.used_at, p.user_id, u.branch_id`;
const VALID_PASSKEYS = sql`passkeys p join users u using (auth_subject)`;

function present({ institution: { timezone } }: ScopedWork, row: PasskeyRow): Passkey {
  return {
    ...row,
    addedOn: wallClock(row.createdAt, timezone).date,
    lastUsedOn: row.usedAt && wallClock(row.usedAt, timezone).date,
  };
}

async function requirePasskey(work: ScopedWork, id: string): Promise<Passkey> {
  const row = await work.db.first<PasskeyRow>(sql`
    select ${COLUMNS} from ${VALID_PASSKEYS}
    where p.id = ${id} and p.institution_id = ${work.institution.id}`);
  return present(work, scoped(work, 'passkey', row));
}

export async function listPasskeys(work: ScopedWork, paging: Paging): Promise<Page<Passkey>> {
  const query = {
    select: COLUMNS,
    from: VALID_PASSKEYS,
    where: sql`p.user_id = ${work.actor.userId}`,
    orderBy: ['p.created_at', 'p.id'],
  };
  return mapPage(await fetchPage<PasskeyRow>(work.db, query, paging), row => present(work, row));
}

interface Holder {
  email: string;
  authSubject: string;
  device: string;
  provenAt: string;
  credentialIds: string[];
}

/** The signed-in user, who must have room for another passkey. */
async function requireHolder({ db, actor }: ScopedWork): Promise<Holder> {
  const holder = await db.one<Holder>(sql`
    select u.email, u.auth_subject, s.device, coalesce(s.confirmed_at, s.created_at) as proven_at,
      array(select credential_id from passkeys p
        where p.user_id = u.id and p.auth_subject = u.auth_subject) as credential_ids
    from sign_ins s join users u using (auth_subject) where s.id = ${actor.signInId}`);
  if (holder.credentialIds.length >= MOST_PASSKEYS) {
    throw conflict(`You can have ${MOST_PASSKEYS} passkeys. Remove one first.`);
  }
  return holder;
}

export async function startAddingPasskey(
  work: ScopedWork,
): Promise<ReplyOf<typeof passkeyRoutes.startAdding>> {
  const { db, runtime, actor, institution, now } = work;
  const { email, provenAt, credentialIds } = await requireHolder(work);
  // Otherwise a minute at someone's unlocked screen would give lasting access.
  if (now.getTime() - Date.parse(provenAt) >= RECENT_MS) {
    throw new Refusal(403, SIGN_IN_NOT_RECENT, 'Enter a new sign-in code before adding a passkey.');
  }
  await attemptsPerUser.enforce(db, actor.userId, now);
  const { challengeId, challenge } = await issueChallenge(db, 'add', email, now);
  const handle = Buffer.from(actor.userId).toString('base64url');
  return {
    challengeId,
    options: {
      challenge,
      rp: { id: relyingPartyId(runtime), name: institution.name },
      user: { id: handle, name: email, displayName: actor.name },
      pubKeyCredParams: ALGORITHMS.map(alg => ({ type: 'public-key', alg })),
      excludeCredentials: credentialIds.map(id => ({ type: 'public-key', id })),
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
      timeout: CEREMONY_MS,
    },
  };
}

export async function addPasskey(
  work: ScopedWork,
  input: InputOf<typeof passkeyRoutes.add>,
): Promise<Passkey> {
  const { db, runtime, actor, institution, now } = work;
  const passkeyId = await createOnce(work, 'passkeys', input.id, async id => {
    const { email, authSubject, device } = await requireHolder(work);
    const issued = await spendChallenge(db, 'add', input.challengeId, now);
    const credential =
      issued?.email === email &&
      (await verifyAttestation(runtime, issued.challenge, input.credential));
    if (!credential) {
      throw invalid('credential', 'The passkey could not be checked. Try adding it again.');
    }
    const { name } = describeDevice(device);
    await db.run(sql`
      insert into passkeys
        (id, institution_id, user_id, auth_subject, credential_id, public_key, counter, name, created_at)
      values (${id}, ${institution.id}, ${actor.userId}, ${authSubject}, ${credential.id},
        ${credential.publicKey}, ${credential.counter}, ${name}, ${now})`);
    audit(work, {
      action: 'passkey.added',
      recordId: id,
      subjectId: actor.userId,
      after: { name },
    });
  });
  return requirePasskey(work, passkeyId);
}

export async function removePasskey(work: ScopedWork, { id }: { id: string }): Promise<{}> {
  const { name } = await requirePasskey(work, id);
  await work.db.run(sql`delete from passkeys where id = ${id}`);
  audit(work, {
    action: 'passkey.removed',
    recordId: id,
    subjectId: work.actor.userId,
    before: { name },
  });
  return {};
}
