import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { store } from '../../store';
import { formForgotten, formTyped } from '../../store/slices/drafts';
import { useSavingForm, type SavingForm } from './useSavingForm';

/** A `useSavingForm` whose values stay on the device, across restarts, until saved or forgotten. */
export function useKeptForm<Values extends FieldValues, Checked>(
  key: string,
  { schema, defaults, save }: Parameters<typeof useSavingForm<Values, Checked>>[0],
): SavingForm<Values> & { forget(): void } {
  const [kept] = useState(() => store.getState().drafts.typed[key]);
  function forget(): void {
    store.dispatch(formForgotten(key));
  }
  const form = useSavingForm<Values, Checked>({
    schema,
    defaults: { ...defaults, ...kept },
    save: values => save(values).then(forget),
  });

  const { watch } = form;
  useEffect(() => {
    // A copy, because the store freezes what it is given and the form goes on changing its own.
    const typing = watch(values =>
      store.dispatch(formTyped({ key, values: JSON.parse(JSON.stringify(values)) })),
    );
    return typing.unsubscribe;
  }, [key, watch]);

  return { ...form, isDirty: form.isDirty || kept !== undefined, forget };
}
