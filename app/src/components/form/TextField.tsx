import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import BareInput from './BareInput';
import Field from './Field';
import type { FieldProps } from './useSavingForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  line: {},
  prose: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  amount: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  TextInputProps & { kind?: keyof typeof KINDS };

export default function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind = 'line',
  ...input
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} boxed>
      <BareInput
        ref={field.ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...KINDS[kind]}
        {...input}
      />
    </Field>
  );
}
