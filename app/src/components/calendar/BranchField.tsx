import { useEffect, type ReactElement } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { useBranches } from '../../services/branches';
import { useReach } from '../../store/profile';
import Callout from '../common/Callout';
import ChoiceField from '../form/ChoiceField';
import type { SavingForm } from '../form/useSavingForm';
import AddBranchButton from './AddBranchButton';

interface Props<Values extends FieldValues> {
  form: SavingForm<Values>;
  name: Path<Values>;
  /** Offers an Admin "All branches", as null. */
  orAll?: boolean;
}

/** Where there is only one choice, it is made for the user. */
export default function BranchField<Values extends FieldValues>({
  form,
  name,
  orAll,
}: Props<Values>): ReactElement {
  const { data: branches } = useBranches();
  const offersAll = useReach('branches.manage') === 'institution' && orAll;
  const options = [
    ...(offersAll ? [{ value: null, label: 'All branches' }] : []),
    ...(branches ?? []).map(branch => ({ value: branch.id, label: branch.name })),
  ];
  const only = options.length === 1 ? options[0]?.value : undefined;
  const { resetField } = form;
  useEffect(() => {
    if (only) {
      resetField(name, { defaultValue: only as PathValue<Values, Path<Values>> });
    }
  }, [only, name, resetField]);
  if (branches && options.length === 0) {
    return (
      <Callout tone="amber" text="This needs a branch, and there is none yet.">
        <AddBranchButton label="Add the first branch" tone="amber" size="small" />
      </Callout>
    );
  }
  return <ChoiceField form={form} name={name} label="Branch" options={options} />;
}
