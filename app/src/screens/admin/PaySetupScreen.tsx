import { useState, type ReactElement } from 'react';
import { MONTH_NAMES } from '@school-hr/core/rules/format';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import Section from '../../components/common/Section';
import PolicySheet from '../../components/paySetup/PolicySheet';
import RiseSheet from '../../components/paySetup/RiseSheet';
import SplitSheet from '../../components/paySetup/SplitSheet';
import EmployeeMatches from '../../components/people/EmployeeMatches';
import { go, useSetParams } from '../../navigation/go';
import { usePaySettings } from '../../services/paySetup';
import { useReach } from '../../store/profile';

interface Params {
  q?: string;
}

export default function PaySetupScreen({ q }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<'rise' | 'split' | 'policy'>();
  const mayEditSettings = useReach('institution.manage');
  const close = (): void => setSheet(undefined);
  return (
    <Screen title="Pay set-up">
      <Section title="One person’s salary and bank">
        <SearchBox
          label="Search name or code"
          initial={q}
          onSearch={text => setParams({ q: text })}
        />
        {q ? (
          <EmployeeMatches query={q} onPick={({ id }) => go('EmployeePay', { employeeId: id })} />
        ) : null}
      </Section>
      <Section title="Pay">
        <ListRow
          title="Pay rules"
          details={['Allowances, deductions and employer contributions']}
          leading={<IconDisc icon="options-outline" tone="emerald" />}
          onPress={() => go('PayRules')}
        />
        <ListRow
          title="Advances"
          details={['Recovered from pay by instalments']}
          leading={<IconDisc icon="hourglass-outline" tone="emerald" />}
          onPress={() => go('Advances')}
        />
        <ListRow
          title="Give a rise"
          details={['A percentage for everyone, a branch or a department']}
          leading={<IconDisc icon="trending-up-outline" tone="emerald" />}
          onPress={() => setSheet('rise')}
        />
      </Section>
      <Loaded query={usePaySettings({})}>
        {settings => (
          <Section title="Whole institution">
            <ListRow
              title="Salary split"
              details={[
                ...settings.split.map(({ name, percent }) => `${name} ${percent}%`),
                settings.split.length === 0 && 'Gross is one line',
              ]}
              leading={<IconDisc icon="pie-chart-outline" />}
              onPress={mayEditSettings && (() => setSheet('split'))}
            />
            <ListRow
              title="Financial year and absence"
              details={[
                `Starts in ${MONTH_NAMES[settings.financialYearStart - 1]}`,
                settings.deductAbsence ? 'Absence is deducted' : 'Absence is not deducted',
              ]}
              leading={<IconDisc icon="calendar-outline" />}
              onPress={mayEditSettings && (() => setSheet('policy'))}
            />
            {sheet === 'split' && <SplitSheet split={settings.split} onClose={close} />}
            {sheet === 'policy' && <PolicySheet settings={settings} onClose={close} />}
          </Section>
        )}
      </Loaded>
      <Section title="Moving in">
        <ListRow
          title="Import year-to-date pay"
          details={['What an earlier system paid in this financial year']}
          leading={<IconDisc icon="cloud-upload-outline" />}
          onPress={() => go('Import', { kind: 'year-to-date' })}
        />
      </Section>
      {sheet === 'rise' && <RiseSheet onClose={close} />}
    </Screen>
  );
}
