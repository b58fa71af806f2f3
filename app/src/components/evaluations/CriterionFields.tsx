import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scoreName, SCORES } from '@school-hr/core/rules/evaluation';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import type { CycleForm } from './cycleForm';

interface Props {
  form: CycleForm;
  index: number;
  frozen: boolean;
}

export default function CriterionFields({ form, index, frozen }: Props): ReactElement {
  const [isDescribing, setDescribing] = useState(false);
  const path = `criteria.${index}` as const;

  function toggleDescriptions(): void {
    form.setValue(`${path}.levels`, form.getValues(`${path}.levels`) ?? SCORES.map(() => ''));
    setDescribing(!isDescribing);
  }

  return (
    <Stack gap="xs">
      <Row align="flex-start">
        <Stack grow>
          <TextField
            form={form}
            name={`${path}.name`}
            label={`Criterion ${index + 1}`}
            readOnly={frozen}
          />
        </Stack>
        <Stack style={styles.weight}>
          <NumberField
            form={form}
            name={`${path}.weight`}
            label="Weight"
            aria-label={`Weight ${index + 1}`}
            inputMode="numeric"
            readOnly={frozen}
          />
        </Stack>
      </Row>
      <Row>
        <Button
          label="What 1 to 5 mean"
          icon={isDescribing ? 'chevron-up' : 'chevron-down'}
          look="link"
          size="small"
          onPress={toggleDescriptions}
        />
      </Row>
      {isDescribing &&
        SCORES.map(score => (
          <TextField
            key={score}
            form={form}
            name={`${path}.levels.${score - 1}`}
            label={`${score} · ${scoreName(score)}`}
          />
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ weight: { width: 72 } });
