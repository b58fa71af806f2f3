import type { Criterion } from '@school-hr/core/contract/cycles';
import type { EvaluationFields, Written } from '@school-hr/core/contract/evaluations';
import { pointsOf, totalOf } from '@school-hr/core/rules/evaluation';
import { invalid } from '../../errors';

/** What is written on a form, as stored: scores and remarks in the order of the criteria. */
export interface Answers {
  scores: (number | null)[];
  remarks: string[];
  points: number | null;
  comment: string;
  goals: string[];
}

export function toAnswers(
  criteria: readonly Criterion[],
  { scores: given, comment = '', goals = [] }: EvaluationFields,
  submitted: boolean,
): Answers {
  given.forEach(({ criterion }, index) => {
    if (!criteria.some(({ name }) => name === criterion)) {
      throw invalid('scores', `This cycle has no criterion called “${criterion}”.`);
    }
    if (given.findIndex(other => other.criterion === criterion) < index) {
      throw invalid('scores', `“${criterion}” is scored twice.`);
    }
  });
  const ordered = criteria.map(({ name }) => given.find(({ criterion }) => criterion === name));
  const scores = ordered.map(entry => entry?.score ?? null);
  const blank = criteria[scores.indexOf(null)];
  if (submitted && blank) {
    throw invalid('scores', `Give “${blank.name}” a score before submitting.`);
  }
  return {
    scores,
    remarks: ordered.map(entry => entry?.comment ?? ''),
    points: pointsOf(criteria, scores),
    comment,
    goals: goals.filter(Boolean),
  };
}

export function toWritten(criteria: readonly Criterion[], answers: Answers): Written {
  const scores = criteria.map(({ name }, index) => ({
    criterion: name,
    score: answers.scores[index] ?? null,
    comment: answers.remarks[index] || undefined,
  }));
  return {
    scores: scores.filter(({ score, comment }) => score || comment),
    comment: answers.comment,
    goals: answers.goals,
    total: totalOf(answers.points),
  };
}
