import type { Download } from '@school-hr/core/contract/fields';
import type { FileFormat } from '@school-hr/core/contract/imports';
import { csvFile, xlsxFile, type Cell } from '../../files/tables';
import type { AnyFields, Field } from './importer';

function cellOf({ type, choices }: Field, value: unknown): Cell {
  if (value === undefined || value === null || value === '') {
    return null;
  }
  if (type === 'amount') {
    return { amount: String(value) };
  }
  return choices?.find(choice => choice.value === value)?.label ?? String(value);
}

/** Records under the headings of the fields that read them, so that the file imports as it is. */
export async function writeFile(
  name: string,
  format: FileFormat,
  fields: AnyFields,
  records: readonly object[],
): Promise<Download> {
  const columns = Object.entries(fields).filter(([, field]) => !field.readOnly);
  return (format === 'csv' ? csvFile : xlsxFile)({
    name,
    headings: columns.map(([, field]) => field.label),
    rows: records.map(record =>
      columns.map(([key, field]) => cellOf(field, Reflect.get(record, key))),
    ),
  });
}
