import type { ReactElement, ReactNode } from 'react';
import {
  get,
  useFieldArray,
  type ArrayPath,
  type FieldArray,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import type { SavingForm } from './useSavingForm';

interface Props<Values extends FieldValues> {
  form: SavingForm<Values>;
  name: ArrayPath<Values>;
  /** What one row is, such as "slab". */
  thing: string;
  most: number;
  blank(): FieldArray<Values>;
  children(index: number): ReactNode;
}

/** Holds a list, with a row of fields for each of its entries. */
export default function RowsField<Values extends FieldValues>({
  form,
  name,
  thing,
  most,
  blank,
  children,
}: Props<Values>): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  const error: FieldError | undefined = get(form.formState.errors, name);
  const complaint = error?.root?.message ?? error?.message;
  return (
    <Stack>
      {fields.map((field, index) => (
        <Row
          key={field.id}
          gap="xs"
          align="flex-start"
          role="group"
          aria-label={`${thing} ${index + 1}`}
        >
          <Stack grow>{children(index)}</Stack>
          <View style={styles.belowLabel}>
            <IconButton
              icon="close"
              label={`Remove ${thing} ${index + 1}`}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      {complaint ? (
        <Text kind="caption" tone="red" role="alert">
          {complaint}
        </Text>
      ) : null}
      {fields.length < most && (
        <Button
          label={`Add a ${thing}`}
          icon="add"
          look="tinted"
          size="small"
          onPress={() => append(blank())}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ belowLabel: { paddingTop: TYPE.label.lineHeight + SPACE.xs } });
