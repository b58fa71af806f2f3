import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import MonthStepper from '../common/MonthStepper';
import Field from './Field';
import type { FieldProps } from './useSavingForm';

/** Holds a month, `YYYY-MM`. */
export default function MonthField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} boxed>
      <View role="group" aria-label={label} style={styles.inset}>
        {field.value ? <MonthStepper month={field.value} onChange={field.onChange} /> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.xs } });
