import type { Device, deviceRoutes } from '@school-hr/core/contract/devices';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { wallClock } from '@school-hr/core/rules/zone';
import { scoped, type Owner, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { invalid, Refusal } from '../../errors';
import { audit } from '../../work/audit';
import { redeemCode } from './codes';
import { describeDevice } from './deviceName';

interface SignInRow {
  id: string;
  device: string;
  current: boolean;
  createdAt: string;
  rotatedAt: string;
}

function ownSignIns({ actor }: ScopedWork): Sql {
  return sql`auth_subject = (select auth_subject from users where id = ${actor.userId})`;
}

export async function listDevices(work: ScopedWork, paging: Paging): Promise<Page<Device>> {
  const { db, actor, institution } = work;
  const query = {
    select: sql`id, device, current, created_at, rotated_at`,
    from: sql`(select *, id = ${actor.signInId} as current from sign_ins) s`,
    where: ownSignIns(work),
    orderBy: ['current', 'created_at', 'id'],
    descending: true,
  };
  return mapPage(await fetchPage<SignInRow>(db, query, paging), row => ({
    ...row,
    ...describeDevice(row.device),
    signedInOn: wallClock(row.createdAt, institution.timezone).date,
    lastUsedOn: wallClock(row.rotatedAt, institution.timezone).date,
  }));
}

async function endSignIns(work: ScopedWork, which: Sql): Promise<{}> {
  const ended = await work.db.all<Pick<SignInRow, 'id' | 'device'>>(
    sql`delete from sign_ins where ${ownSignIns(work)} and ${which} returning id, device`,
  );
  for (const { id, device } of ended) {
    const before = { name: describeDevice(device).name };
    audit(work, {
      action: 'device.signed_out',
      recordId: id,
      subjectId: work.actor.userId,
      before,
    });
  }
  return {};
}

export async function endDevice(work: ScopedWork, { id }: { id: string }): Promise<{}> {
  const owner = await work.db.first<Owner>(sql`
    select u.id as user_id, u.branch_id from sign_ins s join users u using (auth_subject)
    where s.id = ${id} and u.institution_id = ${work.institution.id}`);
  scoped(work, 'device', owner);
  return endSignIns(work, sql`id = ${id}`);
}

export function endOtherDevices(work: ScopedWork): Promise<{}> {
  return endSignIns(work, sql`id <> ${work.actor.signInId}`);
}

export async function confirmDevice(
  { runtime, db, actor, now }: ScopedWork,
  { challengeId, code }: InputOf<typeof deviceRoutes.confirm>,
): Promise<{}> {
  // To a signed-in client a 401 would mean that its token has expired.
  const email = await redeemCode(runtime, challengeId, code).catch((error: unknown) => {
    throw error instanceof Refusal && error.status === 401 ? invalid('code', error.message) : error;
  });
  const confirmed = await db.run(sql`
    update sign_ins set confirmed_at = ${now}
    where id = ${actor.signInId}
      and auth_subject = (select auth_subject from users where email = ${email})`);
  if (!confirmed) {
    throw invalid('code', 'That code was sent to another address.');
  }
  return {};
}
