import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { asFailure, Failure } from '../../services/failure';

export interface SavingForm<Values extends FieldValues> extends Omit<
  UseFormReturn<Values, unknown, unknown>,
  'handleSubmit'
> {
  submit(): Promise<void>;
  /** Why the last submit did not save. */
  failure?: Failure;
  isDirty: boolean;
  isSaving: boolean;
}

/** What every field of a form takes. */
export interface FieldProps<Values extends FieldValues> {
  form: SavingForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Options<Values extends FieldValues, Checked> {
  /** From the contract, so that the form and the server agree. */
  schema: z.ZodType<Checked, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  save(values: Checked): Promise<unknown>;
}

const INCOMPLETE = new Failure(422, { code: 'incomplete', message: 'Check the marked fields.' });

/** A form that checks, saves, puts the server's complaints beside their fields, and never clears itself. */
export function useSavingForm<Values extends FieldValues, Checked>({
  schema,
  defaults,
  save,
}: Options<Values, Checked>): SavingForm<Values> {
  const [failure, setFailure] = useState<Failure>();
  const form = useForm<Values, unknown, unknown>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const { isDirty, isSubmitting, errors } = form.formState;

  async function trySaving(values: unknown): Promise<void> {
    setFailure(undefined);
    try {
      await save(values as Checked);
    } catch (error) {
      const refusal = asFailure(error);
      Object.entries(refusal.fields).forEach(([name, message]) =>
        form.setError(name as Path<Values>, { message }, { shouldFocus: true }),
      );
      setFailure(refusal);
    }
  }

  const isMended = failure === INCOMPLETE && Object.keys(errors).length === 0;
  return {
    ...form,
    submit: () => form.handleSubmit(trySaving, () => setFailure(INCOMPLETE))(),
    failure: isMended ? undefined : failure,
    isDirty,
    isSaving: isSubmitting,
  };
}
