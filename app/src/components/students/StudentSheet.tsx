import { useState, type ReactElement } from 'react';
import { studentFields, type Student } from '@school-hr/core/contract/students';
import { go } from '../../navigation/go';
import { ask } from '../../platform/dialog';
import { addStudent, editStudent, removeStudent } from '../../services/students';
import { newId } from '../../utils/newId';
import BranchField from '../calendar/BranchField';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Columns from '../common/Columns';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

interface Props {
  student?: Student;
  /** Fills in the form for a new student. */
  suggested: Pick<Student, 'branchId' | 'className'>;
  onClose(): void;
}

export default function StudentSheet({ student, suggested, onClose }: Props): ReactElement {
  const [id] = useState(() => student?.id ?? newId());
  const form = useSavingForm({
    schema: studentFields,
    defaults: student ?? { name: '', rollNo: '', email: null, ...suggested },
    save: values => (student ? editStudent : addStudent)({ ...values, id }).then(onClose),
  });

  async function remove(): Promise<void> {
    const message =
      'They leave the class list and can no longer sign in. Any attendance is archived.';
    if (
      await ask({ title: `Remove ${student?.name}?`, message, action: 'Remove', destructive: true })
    ) {
      await removeStudent({ id }).then(onClose);
    }
  }

  function openAttendance(): void {
    onClose();
    go('StudentAttendance', { studentId: id });
  }

  return (
    <FormSheet title={student ? 'Edit student' : 'Add student'} form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label="Name" />
      <Columns>
        <TextField form={form} name="className" kind="name" label="Class name" />
        <TextField form={form} name="rollNo" kind="code" label="Roll number" />
      </Columns>
      <BranchField form={form} name="branchId" />
      <TextField
        form={form}
        name="email"
        kind="email"
        label="E-mail"
        hint="Optional. With one, the student can sign in."
        onChangeText={text =>
          form.setValue('email', text || null, {
            shouldDirty: true,
            shouldValidate: form.formState.isSubmitted,
          })
        }
      />
      {student && !form.isDirty && (
        <ButtonRow>
          <Button label="Remove" look="tinted" tone="red" size="small" onPress={remove} />
          <Button label="See attendance" look="tinted" size="small" onPress={openAttendance} />
        </ButtonRow>
      )}
    </FormSheet>
  );
}
