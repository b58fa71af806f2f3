import type * as z from 'zod';
import type { cycleFields } from '@school-hr/core/contract/cycles';
import type { SavingForm } from '../form/useSavingForm';

export type CycleForm = SavingForm<z.input<typeof cycleFields>>;
