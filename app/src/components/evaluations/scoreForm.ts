import type * as z from 'zod';
import type { Criterion } from '@school-hr/core/contract/cycles';
import { evaluationFields, type Written } from '@school-hr/core/contract/evaluations';
import { reason } from '@school-hr/core/contract/fields';
import type { SavingForm } from '../form/useSavingForm';

/** A form that is ready to submit. `reason` is for an amendment. */
export const submission = evaluationFields
  .extend({ reason: reason.optional() })
  .superRefine(({ scores }, context) =>
    scores.forEach(({ score }, index) => {
      if (score === null) {
        context.addIssue({
          code: 'custom',
          path: ['scores', index, 'score'],
          message: 'Choose a score',
        });
      }
    }),
  );

export type ScoreValues = z.input<typeof submission>;
export type ScoreForm = SavingForm<ScoreValues>;

/** One row for each criterion, filled with whatever has been written so far. */
export function valuesOf(criteria: readonly Criterion[], written: Written | null): ScoreValues {
  return {
    scores: criteria.map(({ name }) => ({
      criterion: name,
      score: null,
      comment: '',
      ...written?.scores.find(({ criterion }) => criterion === name),
    })),
    comment: written?.comment ?? '',
    goals: written?.goals ?? [],
  };
}
