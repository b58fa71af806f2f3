import { useState, type ReactElement } from 'react';
import type { DatedRule } from '@school-hr/core/contract/payRules';
import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import RuleCard from '../../components/paySetup/RuleCard';
import RuleSheet from '../../components/paySetup/RuleSheet';
import { useSetParams } from '../../navigation/go';
import { usePayRules } from '../../services/paySetup';
import { useReach } from '../../store/profile';

interface Params {
  audience?: 'shared' | 'personal';
}

const AUDIENCES = [
  { value: 'shared', label: 'Shared' },
  { value: 'personal', label: 'Personal' },
] as const;

export default function PayRulesScreen({ audience = 'shared' }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<{ rule?: DatedRule }>();
  const personal = audience === 'personal';
  const mayAdd = useReach('payroll.manage') === 'institution' || personal;
  const header = (
    <Row>
      <Stack grow>
        <Pills
          label="Rules"
          options={AUDIENCES}
          value={audience}
          onChange={chosen => setParams({ audience: chosen })}
        />
      </Stack>
      {mayAdd && <Button label="Add rule" icon="add" size="small" onPress={() => setSheet({})} />}
    </Row>
  );
  return (
    <Screen title="Pay rules" fixed>
      <PagedList
        list={usePayRules({ personal })}
        header={header}
        empty={{
          icon: 'options-outline',
          title: personal ? 'No personal rules' : 'No shared rules',
          hint: personal
            ? 'Add a rule for one person, such as their income-tax withholding.'
            : `${mayAdd ? 'Add' : 'An Admin can add'} a rule for everyone or for a branch, such as a provident fund.`,
        }}
        renderRow={rule => <RuleCard rule={rule} showsWho onEdit={() => setSheet({ rule })} />}
      />
      {sheet && <RuleSheet {...sheet} personal={personal} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
