import { useState, type ReactElement } from 'react';
import type { ImportReport, ImportRow } from '@school-hr/core/contract/imports';
import { formatCount } from '@school-hr/core/rules/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Pills from '../common/Pills';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FirstFew from './FirstFew';

const OUTCOMES = [
  { value: 'added', label: 'To add' },
  { value: 'changed', label: 'To change' },
  { value: 'unchanged', label: 'Left alone' },
] as const;

export default function PreviewRows({ report }: { report: ImportReport }): ReactElement | null {
  const [chosen, setChosen] = useState<ImportRow['outcome']>();
  const options = OUTCOMES.map(option => ({ ...option, count: report[option.value] })).filter(
    ({ count }) => count > 0,
  );
  const shown = options.find(({ value }) => value === chosen) ?? options[0];
  if (!shown) {
    return null;
  }
  const rows = report.rows.filter(({ outcome }) => outcome === shown.value);
  return (
    <Section title="Preview">
      <Pills
        label="Rows"
        layout="wrap"
        options={options}
        value={shown.value}
        onChange={setChosen}
      />
      {rows.length < shown.count && (
        <Text kind="caption" tone="quiet">
          The first {formatCount(rows.length)} are listed.
        </Text>
      )}
      <FirstFew key={shown.value} items={rows}>
        {({ row, title, values }) => (
          <Card
            key={row}
            title={title}
            aside={
              <Text kind="caption" tone="quiet">
                Row {row}
              </Text>
            }
          >
            {values.length > 0 && (
              <Stack gap="xs">
                {values.map(({ label, from, to }) => (
                  <Fact key={label} label={label} value={from ? `${from} → ${to}` : to} />
                ))}
              </Stack>
            )}
          </Card>
        )}
      </FirstFew>
    </Section>
  );
}
