import type { TrailEntry, TrailFilter } from '@school-hr/core/contract/auditTrail';
import type { Page } from '@school-hr/core/contract/fields';
import {
  describeChanges,
  ID_PATTERN,
  type Fields,
  type Glossary,
} from '@school-hr/core/rules/auditChanges';
import { inWords } from '@school-hr/core/rules/auditWords';
import { addDays } from '@school-hr/core/rules/dates';
import { instantOf, wallClock } from '@school-hr/core/rules/zone';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { sql, when } from '../../db/sql';
import { requireEmployee } from '../people';
import { namesOf } from './names';

interface Row extends Pick<
  TrailEntry,
  'id' | 'at' | 'action' | 'recordId' | 'actorId' | 'bySoleAdmin'
> {
  subjectId: string | null;
  before: Fields;
  after: Fields;
}

function present(row: Row, timezone: string, glossary: Glossary): TrailEntry {
  const { nameOf } = glossary;
  const changes = describeChanges(row.before, row.after, glossary);
  // A deleted record is known only by what its entry says of it.
  const stated = changes.find(({ label }) => ['Name', 'Title', 'Month'].includes(label));
  const record = nameOf(row.recordId) ?? stated?.after ?? stated?.before;
  const names = new Set([row.subjectId && nameOf(row.subjectId), record].filter(Boolean));
  return {
    ...row,
    ...wallClock(row.at, timezone),
    title: inWords(row.action),
    about: [...names].join(' · ') || null,
    actorName: row.actorId ? (nameOf(row.actorId) ?? 'A deleted user') : 'School HR',
    changes,
  };
}

export async function listEntries(
  work: ScopedWork,
  { kind, employeeId, until, ...paging }: TrailFilter & Paging,
): Promise<Page<TrailEntry>> {
  const { id, timezone, currency } = work.institution;
  const subjectId = employeeId && (await requireEmployee(work, employeeId)).userId;
  const end = until && instantOf({ date: addDays(until, 1), time: '00:00' }, timezone);
  const query = {
    select: sql`seq::text as id, at, action, record_id, actor_id, subject_id, before, after, by_sole_admin`,
    from: sql`audit_log`,
    where: sql`institution_id = ${id}
      ${when(kind, sql`and kind = ${kind}`)}
      ${when(subjectId, sql`and subject_id = ${subjectId}`)}
      ${when(!kind && !subjectId, sql`and kind <> 'check_in'`)}
      ${when(end, sql`and at < ${end}`)}`,
    orderBy: ['at', 'seq'],
    descending: true,
  };
  const page = await fetchPage<Row>(work.db, query, paging);
  const names = await namesOf(work, [...new Set(JSON.stringify(page.items).match(ID_PATTERN))]);
  const glossary: Glossary = { currency, nameOf: key => names.get(key) };
  return mapPage(page, row => present(row, timezone, glossary));
}

export function listKinds({ db, institution }: ScopedWork): Promise<{ kinds: string[] }> {
  // Hops along the index from one kind to the next, where `distinct` would read every entry.
  return db.one(sql`
    with recursive found(kind) as (
      select min(kind) from audit_log where institution_id = ${institution.id}
      union all
      select (select min(kind) from audit_log where institution_id = ${institution.id} and kind > found.kind)
      from found where kind is not null)
    select array(select kind from found where kind is not null) as kinds`);
}
