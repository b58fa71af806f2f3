import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import Columns from '../common/Columns';
import MomentField from '../form/MomentField';
import type { SavingForm } from '../form/useSavingForm';

type Times = Partial<Record<'checkInTime' | 'checkOutTime', string | null>>;

export default function TimeFields<Values extends Times>({
  form,
}: {
  form: SavingForm<Values>;
}): ReactElement {
  const shared = { form, mode: 'time', hint: 'Optional', clearable: true } as const;
  return (
    <Columns least={150}>
      <MomentField {...shared} name={'checkInTime' as Path<Values>} label="Arrived at" />
      <MomentField {...shared} name={'checkOutTime' as Path<Values>} label="Left at" />
    </Columns>
  );
}
