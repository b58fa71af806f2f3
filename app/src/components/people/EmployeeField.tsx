import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePerson } from '../../services/people';
import { skipToken } from '../../services/queries';
import Button from '../common/Button';
import Loaded from '../common/Loaded';
import SearchBox from '../common/SearchBox';
import Field from '../form/Field';
import type { FieldProps } from '../form/useSavingForm';
import EmployeeMatches from './EmployeeMatches';
import PersonRow from './PersonRow';

/** Holds the id of an active employee, found by searching. */
export default function EmployeeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [query, setQuery] = useState<string>();
  const chosen = usePerson(field.value ? { id: field.value } : skipToken);
  const change = (
    <Button label="Change" look="link" size="small" onPress={() => field.onChange(null)} />
  );
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {field.value ? (
        <Loaded query={chosen}>{person => <PersonRow person={person} trailing={change} />}</Loaded>
      ) : (
        <>
          <SearchBox label="Search name or code" initial={query} onSearch={setQuery} />
          {query ? (
            <EmployeeMatches query={query} onPick={person => field.onChange(person.id)} />
          ) : null}
        </>
      )}
    </Field>
  );
}
