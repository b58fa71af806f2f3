import type { Criterion } from '@school-hr/core/contract/cycles';
import type { Evaluation, evaluationRoutes, Written } from '@school-hr/core/contract/evaluations';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import type { Subject } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import { forbidden, notFound } from '../../errors';
import type { Work } from '../../work/work';
import { EMPLOYEES, requireEmployee } from '../people';
import { toWritten, type Answers } from './answers';
import { requireCycle } from './cycles';
import { isManager, loadViewer, managed, type Viewer } from './viewer';

/** An evaluation. Its `Subject` fields are those of the person evaluated. */
export interface Form extends Omit<Evaluation, keyof Written | 'may'>, Answers, Subject {
  criteria: Criterion[];
  isNamed: boolean;
  /** The person's result, or the whole cycle, has been released. */
  isClosed: boolean;
}

const FORMS = sql`${EMPLOYEES}
  join evaluations v on v.employee_id = e.id
  join cycles c on c.id = v.cycle_id`;

const HAS_RESULT = sql`(select released_on from evaluation_results
  where cycle_id = v.cycle_id and employee_id = v.employee_id) is not null`;

const RELEASED = sql`(v.submitted and ${HAS_RESULT})`;

const COLUMNS = sql`v.id, v.cycle_id, v.employee_id, v.evaluator_id, v.evaluator_name, v.is_self,
  v.is_named, v.scores, v.remarks, v.points, v.comment, v.goals, v.submitted, v.return_reason,
  v.amendments, c.name as cycle_name, c.criteria, u.name as employee_name, e.user_id, u.role,
  u.branch_id, ${RELEASED} as released,
  c.released_on is not null or ${HAS_RESULT} as is_closed`;

/** Who may read a form: those who oversee the person, its evaluator, and after release the person. */
function isReadable(work: ScopedWork): Sql {
  const { userId } = work.actor;
  return sql`(${managed(work)} and u.id <> ${userId}
    or v.evaluator_id = ${userId} and (v.is_named or v.is_self)
    or u.id = ${userId} and ${RELEASED})`;
}

export function rightsTo(viewer: Viewer, form: Form): Evaluation['may'] {
  const { submitted, released, isSelf, isNamed, isClosed } = form;
  const judges = viewer.judges(form);
  const isAuthor = form.evaluatorId === viewer.userId;
  const isSubject = form.userId === viewer.userId;
  return {
    edit: isAuthor && !isClosed && (judges || (!submitted && (isNamed || isSelf))),
    amend: judges && released && !isSelf,
    return: judges && submitted && !isClosed && !isAuthor,
    remove: !released && (isSelf ? isAuthor && !submitted : judges),
    readResult: released
      ? isSubject || viewer.oversees(form)
      : submitted && !isSelf && viewer.oversees(form),
  };
}

export function presentForm(viewer: Viewer, form: Form): Evaluation & { criteria: Criterion[] } {
  return { ...form, ...toWritten(form.criteria, form), may: rightsTo(viewer, form) };
}

/** The institution's forms that meet a condition on `evaluations v`, whoever may read them. */
export function findForms(work: Work, condition: Sql, { lock = false } = {}): Promise<Form[]> {
  return work.db.all(sql`
    select ${COLUMNS} from ${FORMS}
    where v.institution_id = ${work.institution.id} and ${condition}
    order by v.created_at, v.id ${when(lock, sql`for update of v`)}`);
}

export async function requireForm(work: ScopedWork, id: string): Promise<Form> {
  const form = await work.db.first<Form & { isReadable: boolean }>(sql`
    select ${COLUMNS}, ${isReadable(work)} as is_readable from ${FORMS}
    where v.id = ${id} and v.institution_id = ${work.institution.id}`);
  if (!form) {
    throw notFound('evaluation');
  }
  if (!form.isReadable) {
    throw forbidden('You do not have access to that evaluation.');
  }
  return form;
}

/** Reads a form once no release and no other change to it can come between. */
export async function lockForm(work: ScopedWork, id: string): Promise<Form> {
  const row = sql`evaluations where id = ${id} and institution_id = ${work.institution.id}`;
  await work.db.run(sql`select from cycles where id = (select cycle_id from ${row}) for share`);
  await work.db.run(sql`select from ${row} for update`);
  return requireForm(work, id);
}

export async function listForms(
  work: ScopedWork,
  input: InputOf<typeof evaluationRoutes.list>,
): Promise<Page<Evaluation>> {
  const { actor } = work;
  const cycle = input.cycleId ? await requireCycle(work, input.cycleId) : undefined;
  const employee = input.employeeId ? await requireEmployee(work, input.employeeId) : undefined;
  const page = await fetchPage<Form>(
    work.db,
    {
      select: COLUMNS,
      from: FORMS,
      where: sql`v.institution_id = ${work.institution.id} and ${isReadable(work)}
        ${when(!isManager(work), sql`and (v.evaluator_id = ${actor.userId} or v.employee_id = ${actor.employeeId})`)}
        ${when(cycle, sql`and v.cycle_id = ${cycle?.id}`)}
        ${when(employee, sql`and v.employee_id = ${employee?.id}`)}`,
      orderBy: ['v.created_at', 'v.id'],
      descending: true,
    },
    input,
  );
  const viewer = await loadViewer(work);
  return mapPage(page, form => presentForm(viewer, form));
}
