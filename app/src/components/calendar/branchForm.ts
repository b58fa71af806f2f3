import type * as z from 'zod';
import { branchFields } from '@school-hr/core/contract/branches';
import { date } from '@school-hr/core/contract/fields';
import type { SavingForm } from '../form/useSavingForm';

export const branchForm = branchFields.extend({ from: date });
export type BranchForm = SavingForm<z.input<typeof branchForm>>;
