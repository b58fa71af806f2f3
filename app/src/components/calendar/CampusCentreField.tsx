import { useState, type ReactElement } from 'react';
import { parsePoint, readingFault, type Point } from '@school-hr/core/rules/geofence';
import { locate } from '../../platform/location';
import ObstacleCallout, { type Obstacle } from '../attendance/ObstacleCallout';
import Button from '../common/Button';
import Stack from '../common/Stack';
import BareInput from '../form/BareInput';
import Field from '../form/Field';
import { describePoint } from './aspects';
import type { BranchForm } from './branchForm';

interface Props {
  form: BranchForm;
  initial?: Point;
}

export default function CampusCentreField({ form, initial }: Props): ReactElement {
  const [text, setText] = useState(initial ? describePoint(initial) : '');
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const { errors, isSubmitted } = form.formState;

  function type(typed: string): void {
    setText(typed);
    for (const axis of ['lat', 'lng'] as const) {
      form.setValue(axis, parsePoint(typed)?.[axis] ?? NaN, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    }
  }
  async function takePosition(): Promise<void> {
    const reading = await locate();
    if (typeof reading === 'string') {
      return setObstacle(reading);
    }
    const fault = readingFault(reading);
    setObstacle(fault);
    if (!fault) {
      type(describePoint(reading));
    }
  }

  return (
    <Stack gap="sm">
      <Field
        label="Campus centre"
        hint="Paste coordinates from a map, or stand there and use your position."
        error={errors.lat && 'Enter coordinates like 13.08, 80.27'}
        boxed
      >
        <BareInput
          aria-label="Campus centre"
          autoCorrect={false}
          value={text}
          onChangeText={type}
        />
      </Field>
      <Button
        label="Use my current position"
        icon="locate"
        look="tinted"
        size="small"
        onPress={takePosition}
      />
      {obstacle && <ObstacleCallout obstacle={obstacle} />}
    </Stack>
  );
}
