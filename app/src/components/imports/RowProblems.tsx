import type { ReactElement } from 'react';
import type { ImportReport } from '@school-hr/core/contract/imports';
import { formatCount } from '@school-hr/core/rules/format';
import Callout from '../common/Callout';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FirstFew from './FirstFew';

export default function RowProblems({ report }: { report: ImportReport }): ReactElement | null {
  const problems = report.problems.filter(({ row }) => row !== null);
  const unlisted = report.problemCount - report.problems.length;
  if (problems.length === 0) {
    return null;
  }
  return (
    <Callout
      tone="red"
      title="Some cells cannot be imported"
      text="Correct the file and choose it again, or change the columns below."
    >
      <FirstFew items={problems}>
        {({ row, field, column, message }) => (
          <Stack key={`${row} ${field}`} gap="none">
            <Text kind="row">{`Row ${row}, ${column}`}</Text>
            <Text>{message}</Text>
          </Stack>
        )}
      </FirstFew>
      {unlisted > 0 && <Text>Another {formatCount(unlisted)} are not listed.</Text>}
    </Callout>
  );
}
