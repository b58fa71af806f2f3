import { useState, type ReactElement } from 'react';
import type { ImportField, ImportReport } from '@school-hr/core/contract/imports';
import { formatDate, plural } from '@school-hr/core/rules/format';
import type { Answers } from '../../services/imports';
import Columns from '../common/Columns';
import Icon from '../common/Icon';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';
import FieldSourceSheet from './FieldSourceSheet';

interface Props {
  report: ImportReport;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

const MARKS = {
  wrong: { name: 'alert-circle', tone: 'red' },
  matched: { name: 'checkmark-circle', tone: 'emerald' },
  absent: { name: 'ellipse-outline', tone: 'quiet' },
} as const;

export default function ColumnMatching({ report, answers, onAnswer }: Props): ReactElement {
  const [editing, setEditing] = useState<ImportField>();
  const [showsAll, setShowsAll] = useState(false);
  const unread = report.columns
    .filter(
      ({ example }, index) => example && !report.fields.some(({ column }) => column === index),
    )
    .map(({ heading }) => heading);

  function sourceOf({ name, type, column }: ImportField): string | undefined {
    const value = answers.values?.[name];
    if (value) {
      return `${type === 'date' ? formatDate(value) : value} for every row`;
    }
    const source = report.columns[column ?? -1];
    return source && [`“${source.heading}”`, source.example].filter(Boolean).join(' · ');
  }

  function drawField(field: ImportField): ReactElement | null {
    const problem = report.problems.find(each => each.field === field.name && each.row === null);
    const source = sourceOf(field);
    const mark = source ? MARKS.matched : MARKS.absent;
    return problem || field.name in (answers.columns ?? {}) || showsAll ? (
      <ListRow
        key={field.name}
        title={field.label}
        details={[problem?.message ?? source ?? field.otherwise ?? 'Not in the file']}
        leading={<Icon {...(problem ? MARKS.wrong : mark)} />}
        onPress={() => setEditing(field)}
      />
    ) : null;
  }

  const fieldRows = report.fields.map(drawField);
  const matched = report.fields.filter(({ column }) => column !== null).length;
  return (
    <Stack>
      <ListRow
        title={`${plural(matched, 'column')} matched`}
        details={[
          unread.length > 0
            ? `Not read: ${unread.join(', ')}`
            : 'Change the matching, or add a value such as the branch',
        ]}
        leading={<IconDisc icon="grid-outline" />}
        trailing={<Icon name={showsAll ? 'chevron-up' : 'chevron-down'} tone="quiet" size={16} />}
        onPress={() => setShowsAll(!showsAll)}
      />
      {fieldRows.some(Boolean) && <Columns least={300}>{fieldRows}</Columns>}
      {editing && (
        <FieldSourceSheet
          field={editing}
          columns={report.columns}
          answers={answers}
          onAnswer={onAnswer}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}
