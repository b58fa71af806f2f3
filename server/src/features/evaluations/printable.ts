import type { EvaluationResult } from '@school-hr/core/contract/evaluationResults';
import type { Evaluation } from '@school-hr/core/contract/evaluations';
import { formatScore, TOP_SCORE } from '@school-hr/core/rules/evaluation';
import { formatDate, formatRange } from '@school-hr/core/rules/format';
import type { Block, Printable, TableBlock, TextBlock } from '../../files/printable';
import type { Work } from '../../work/work';

function scoreTable({ criteria, total, selfReview }: EvaluationResult): TableBlock {
  const titles = ['Weight', 'Score', ...(selfReview ? ['Self-review'] : [])];
  const cells = (name: string, weight: string, ...scores: (number | null)[]): string[] =>
    [name, weight, ...scores.map(formatScore)].slice(0, titles.length + 1);
  return {
    kind: 'table',
    columns: [
      { title: 'Criterion', flex: 3 },
      ...titles.map(title => ({ title, align: 'right' as const })),
    ],
    rows: [
      ...criteria.map(({ name, weight, levels, score, selfScore }) => ({
        cells: cells(name, `${weight}%`, score, selfScore),
        note: levels?.[(score ?? 0) - 1],
      })),
      { cells: cells('Total', '', total, selfReview?.total ?? null), isTotal: true },
    ],
  };
}

function passages({ evaluatorName, isSelf, ...form }: Evaluation): TextBlock[] {
  const remarks = form.scores.map(
    ({ criterion, comment }) => comment && `${criterion}: ${comment}`,
  );
  const amendments = form.amendments.map(
    ({ on, by, reason, before }) =>
      `${formatDate(on)}, by ${by}, from a total of ${formatScore(before.total)}: ${reason}`,
  );
  const passage = (title: string, lines: (string | undefined)[]): TextBlock => ({
    kind: 'text',
    title,
    text: lines.filter(Boolean).join('\n'),
  });
  return [
    passage(isSelf ? 'Self-review' : `Comments from ${evaluatorName}`, [form.comment, ...remarks]),
    passage(
      isSelf ? 'Own goals' : `Goals from ${evaluatorName}`,
      form.goals.map((goal, index) => `${index + 1}. ${goal}`),
    ),
    passage('Amended', amendments),
  ];
}

export function printableResult({ institution }: Work, result: EvaluationResult): Printable {
  const { cycle, person, evaluations, selfReview, releasedOn, acknowledgedOn } = result;
  const blocks: Block[] = [
    {
      kind: 'facts',
      facts: [
        { label: 'Name', value: person.name },
        { label: 'Designation', value: person.designation },
        { label: 'Department', value: person.department },
        { label: 'Period', value: formatRange(cycle.periodStart, cycle.periodEnd) },
        { label: 'Evaluated by', value: evaluations.map(each => each.evaluatorName).join(', ') },
        { label: 'Released', value: releasedOn ? formatDate(releasedOn) : 'Not yet' },
        { label: 'Acknowledged', value: acknowledgedOn ? formatDate(acknowledgedOn) : 'Not yet' },
      ],
    },
    { kind: 'figure', label: `Total out of ${TOP_SCORE}`, value: formatScore(result.total) },
    scoreTable(result),
    ...evaluations.concat(selfReview ?? []).flatMap(passages),
    { kind: 'text', title: `Reply from ${person.name}`, text: result.reply },
  ];
  return {
    name: `evaluation-${cycle.periodEnd}`,
    issuer: institution.name,
    title: 'Evaluation',
    subtitle: cycle.name,
    blocks: blocks.filter(block => block.kind !== 'text' || block.text),
  };
}
