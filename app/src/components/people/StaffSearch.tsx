import type { ReactElement } from 'react';
import { useSetParams } from '../../navigation/go';
import SearchBox from '../common/SearchBox';

/** Searches a list of staff through the screen's `q` parameter. */
export default function StaffSearch({ q }: { q?: string }): ReactElement {
  const setParams = useSetParams<{ q?: string }>();
  return (
    <SearchBox
      label="Search name, code or department"
      initial={q}
      onSearch={text => setParams({ q: text })}
    />
  );
}
