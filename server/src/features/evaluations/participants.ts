import { STAGE_NAMES, type cycleRoutes, type Participant } from '@school-hr/core/contract/cycles';
import type { Download, Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { meanScore, totalOf } from '@school-hr/core/rules/evaluation';
import type { Subject } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql, type Sql } from '../../db/sql';
import { csvFile } from '../../files/tables';
import { requireCycle, type CycleRow } from './cycles';
import type { Form } from './forms';
import { formsAbout, isAtStage, isOverseen, roster, STAGE, SUMS, takesPart } from './roster';
import { loadViewer } from './viewer';

interface ParticipantRow extends Omit<Participant, 'total' | 'hasReplied' | 'forms' | 'may'> {
  points: number | null;
  reply: string | null;
  forms: Pick<
    Form,
    'id' | 'evaluatorId' | 'evaluatorName' | 'isSelf' | 'submitted' | 'scores' | 'points'
  >[];
}

function withSums(cycle: CycleRow): Sql {
  return sql`${roster(cycle)} cross join lateral (select ${SUMS} from ${formsAbout(cycle)}) as f`;
}

function columns(cycle: CycleRow): Sql {
  return sql`e.id, u.name, e.designation, e.department, ${STAGE} as stage, f.points, r.reply,
    (select coalesce(json_agg(json_build_object(
        'id', v.id, 'evaluatorId', v.evaluator_id, 'evaluatorName', v.evaluator_name,
        'isSelf', v.is_self, 'submitted', v.submitted, 'scores', v.scores, 'points', v.points
      ) order by v.is_self, v.created_at), '[]') from ${formsAbout(cycle)}) as forms`;
}

export async function listParticipants(
  work: ScopedWork,
  input: InputOf<typeof cycleRoutes.participants>,
): Promise<Page<Participant>> {
  const cycle = await requireCycle(work, input.id);
  const viewer = await loadViewer(work);
  const where = await isOverseen(work, cycle, input.branchId);
  const atStage = input.stage ? isAtStage(cycle, input.stage) : sql`true`;
  const page = await fetchPage<ParticipantRow & Subject & { isOpen: boolean }>(
    work.db,
    {
      select: sql`${columns(cycle)}, e.user_id, u.role, u.branch_id,
        r.released_on is null and ${takesPart(work, cycle)} as is_open`,
      from: withSums(cycle),
      where: sql`${where} and ${atStage} ${andMatches('e.search_text', input.q)}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    input,
  );
  return mapPage(page, row => {
    const nameEvaluator = !cycle.releasedOn && row.isOpen && viewer.judges(row);
    const hasOwnForm = row.forms.some(form => form.evaluatorId === viewer.userId);
    return {
      ...row,
      total: totalOf(row.points),
      hasReplied: Boolean(row.reply),
      forms: row.forms.map(form => ({
        ...form,
        total: form.submitted ? totalOf(form.points) : null,
      })),
      may: { nameEvaluator, score: nameEvaluator && !hasOwnForm },
    };
  });
}

export async function exportResults(
  work: ScopedWork,
  { id, branchId }: InputOf<typeof cycleRoutes.export>,
): Promise<Download> {
  const cycle = await requireCycle(work, id);
  const where = await isOverseen(work, cycle, branchId);
  const people = await work.db.all<
    ParticipantRow & { code: string; branch: string; acknowledgedOn: string | null }
  >(sql`
    select ${columns(cycle)}, e.code, b.name as branch, r.acknowledged_on
    from ${withSums(cycle)} join branches b on b.id = u.branch_id
    where ${where} order by lower(u.name), u.id`);
  return csvFile({
    name: `evaluations-${cycle.periodEnd}`,
    headings: [
      ...['Code', 'Name', 'Branch', 'Department', 'Designation', 'Status', 'Evaluators'],
      ...cycle.criteria.map(({ name, weight }) => `${name} (${weight}%)`),
      ...['Total', 'Self-review', 'Acknowledged on', 'Reply'],
    ],
    rows: people.map(({ forms, ...person }) => {
      const counted = forms.filter(form => form.submitted && !form.isSelf);
      return [
        ...[person.code, person.name, person.branch, person.department, person.designation],
        STAGE_NAMES[person.stage],
        counted.map(form => form.evaluatorName).join(', '),
        ...cycle.criteria.map((_, index) => meanScore(counted, index)),
        totalOf(person.points),
        totalOf(forms.find(form => form.submitted && form.isSelf)?.points ?? null),
        person.acknowledgedOn,
        person.reply,
      ];
    }),
  });
}
