import { useState, type ReactElement } from 'react';
import { classFields, type SchoolClass } from '@school-hr/core/contract/classes';
import { editClass, useClass } from '../../services/students';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import SearchBox from '../common/SearchBox';
import Field from '../form/Field';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import EmployeeMatches from '../people/EmployeeMatches';

type Teachers = SchoolClass['teachers'];

const idsOf = (teachers: Teachers): string[] => teachers.map(({ id }) => id);

function ClassSheet({
  schoolClass,
  onClose,
}: {
  schoolClass: SchoolClass;
  onClose(): void;
}): ReactElement {
  const [teachers, setTeachers] = useState(schoolClass.teachers);
  const [query, setQuery] = useState<string>();
  const form = useSavingForm({
    schema: classFields,
    defaults: { name: schoolClass.name, teacherIds: idsOf(teachers) },
    save: values => editClass({ ...values, id: schoolClass.id }).then(onClose),
  });
  const without = (id: string): Teachers => teachers.filter(teacher => teacher.id !== id);

  function assign(chosen: Teachers): void {
    setTeachers(chosen);
    setQuery(undefined);
    form.setValue('teacherIds', idsOf(chosen), { shouldDirty: true });
  }

  return (
    <FormSheet title="Edit class" form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label="Class name" />
      <Field
        label="Teachers"
        hint="They can mark this class’s attendance."
        error={form.formState.errors.teacherIds?.message}
      >
        {teachers.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${name}`}
                onPress={() => assign(without(id))}
              />
            }
          />
        ))}
        <SearchBox key={teachers.length} label="Search for a teacher to add" onSearch={setQuery} />
        {query ? (
          <EmployeeMatches
            query={query}
            onPick={person => assign([...without(person.id), person])}
          />
        ) : null}
      </Field>
    </FormSheet>
  );
}

/** Who teaches a class, as a row that lets an admin change it. */
export default function ClassTeachers({ classId }: { classId: string }): ReactElement | null {
  const [isEditing, setEditing] = useState(false);
  const schoolClass = useClass({ id: classId }).data;
  if (!schoolClass) {
    return null;
  }
  const names = schoolClass.teachers.map(({ name }) => name).join(', ');
  return (
    <>
      <ListRow
        title={names ? `Taught by ${names}` : 'Assign a teacher'}
        details={[schoolClass.branchName]}
        leading={<IconDisc icon="person-outline" />}
        onPress={() => setEditing(true)}
      />
      {isEditing && <ClassSheet schoolClass={schoolClass} onClose={() => setEditing(false)} />}
    </>
  );
}
