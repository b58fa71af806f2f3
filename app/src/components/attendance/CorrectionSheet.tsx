import { useState, type ReactElement } from 'react';
import type { DayDetail, MyDay } from '@school-hr/core/contract/attendance';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import { formatDay } from '@school-hr/core/rules/format';
import { requestCorrection } from '../../services/attendance';
import { useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import Toggle from '../common/Toggle';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import ObstacleCallout, { type Obstacle } from './ObstacleCallout';
import TimeFields from './TimeFields';
import { useLocator } from './useLocator';

interface Props {
  day: MyDay | DayDetail;
  onClose(): void;
}

export default function CorrectionSheet({
  day: { date, state, campus },
  onClose,
}: Props): ReactElement {
  const [isOnCampus, setOnCampus] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle>();
  const { locate, demoChooser } = useLocator(campus);
  const maySendPosition = useProfile().today === date && state === 'outside';
  const form = useSavingForm({
    schema: correctionRoutes.request.input,
    defaults: { id: newId(), date, reason: '', checkInTime: null, checkOutTime: null },
    async save(request) {
      const reading = isOnCampus ? await locate() : undefined;
      if (typeof reading === 'string') {
        return setObstacle(reading);
      }
      setObstacle(undefined);
      await requestCorrection(
        reading ? { ...request, reading, checkInTime: null, checkOutTime: null } : request,
      );
      onClose();
    },
  });
  return (
    <FormSheet title="Request a correction" form={form} action="Send" onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        kind="prose"
        label="Reason"
        hint={`Tell your approver what happened on ${formatDay(date)}.`}
      />
      {maySendPosition && (
        <Toggle
          label="I am on campus now"
          hint="Sends your position as proof. Your arrival counts from now."
          value={isOnCampus}
          onChange={setOnCampus}
        />
      )}
      {isOnCampus ? (
        <>
          {obstacle && <ObstacleCallout obstacle={obstacle} />}
          {demoChooser}
        </>
      ) : (
        <TimeFields form={form} />
      )}
    </FormSheet>
  );
}
