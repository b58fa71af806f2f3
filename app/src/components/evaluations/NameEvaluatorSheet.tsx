import type { ReactElement } from 'react';
import { cycleRoutes, type Participant } from '@school-hr/core/contract/cycles';
import { plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { nameEvaluator } from '../../services/evaluations';
import BranchField from '../calendar/BranchField';
import Fact from '../common/Fact';
import Section from '../common/Section';
import FormSheet from '../form/FormSheet';
import { useSavingForm } from '../form/useSavingForm';
import DepartmentField from '../people/DepartmentField';
import EmployeeField from '../people/EmployeeField';

interface Props {
  cycleId: string;
  branchId?: string;
  /** Without one, the evaluator is named for a whole branch or department. */
  person?: Participant;
  onClose(): void;
}

const NOBODY_NEW = {
  title: 'Nobody new to evaluate',
  text: 'They already have a form for everyone there who takes part.',
  icon: 'information',
  tone: 'blue',
} as const;

export default function NameEvaluatorSheet({
  cycleId,
  branchId,
  person,
  onClose,
}: Props): ReactElement {
  const form = useSavingForm({
    schema: cycleRoutes.nameEvaluator.input,
    defaults: {
      id: cycleId,
      evaluatorEmployeeId: '',
      branchId: branchId ?? null,
      department: null,
      employeeIds: person && [person.id],
    },
    async save(naming) {
      const { named } = await nameEvaluator(naming);
      showBanner(named ? { title: `Named for ${plural(named, 'person', 'people')}` } : NOBODY_NEW);
      onClose();
    },
  });
  return (
    <FormSheet title="Name an evaluator" form={form} action="Name evaluator" onClose={onClose}>
      <Fact label="To evaluate" value={person?.name} />
      <EmployeeField
        form={form}
        name="evaluatorEmployeeId"
        label="Evaluator"
        hint="A teacher sees only each person’s name and post, and their own form."
      />
      {!person && (
        <Section title="To evaluate everyone in">
          <BranchField form={form} name="branchId" orAll />
          <DepartmentField form={form} name="department" branchId={form.watch('branchId')} />
        </Section>
      )}
    </FormSheet>
  );
}
