import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useProfile } from '../../store/profile';
import MomentField from '../form/MomentField';
import type { SavingForm } from '../form/useSavingForm';

export default function AppliesFromField<Values extends { from: string }>({
  form,
}: {
  form: SavingForm<Values>;
}): ReactElement {
  const name = 'from' as Path<Values>;
  const { today } = useProfile();
  const isPast = String(useWatch({ control: form.control, name })) < today;
  return (
    <MomentField
      form={form}
      name={name}
      label="Applies from"
      hint={
        isPast
          ? 'A past date can change attendance, leave and pay since then.'
          : 'Earlier days stay as they were.'
      }
    />
  );
}
