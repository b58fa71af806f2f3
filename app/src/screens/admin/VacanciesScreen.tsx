import { useState, type ReactElement } from 'react';
import type { Vacancy } from '@school-hr/core/contract/recruitment';
import { formatDate, plural } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import { applicantCount, VACANCY_STATES } from '../../components/recruitment/stages';
import VacancySheet from '../../components/recruitment/VacancySheet';
import { go, useSetParams } from '../../navigation/go';
import { useVacancies } from '../../services/recruitment';
import { useReach } from '../../store/profile';

interface Params {
  branchId?: string;
  show?: Vacancy['state'];
}

export default function VacanciesScreen({ branchId, show: state = 'open' }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const seesBranches = useReach('recruitment.manage') === 'institution';
  const [isAdding, setAdding] = useState(false);
  const header = (
    <>
      <ListHeading title="Vacancies">
        <Button label="Add vacancy" icon="add" size="small" onPress={() => setAdding(true)} />
      </ListHeading>
      <Stack gap="none">
        <Pills
          label="State"
          options={VACANCY_STATES}
          value={state}
          onChange={chosen => setParams({ show: chosen })}
        />
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      </Stack>
    </>
  );
  return (
    <Screen title="Recruitment" fixed>
      <PagedList
        list={useVacancies({ branchId, state })}
        header={header}
        empty={{
          icon: 'briefcase-outline',
          title: `No ${state} vacancies`,
          hint: 'Add a vacancy to keep track of its applicants.',
        }}
        renderRow={vacancy => (
          <ListRow
            title={vacancy.title}
            details={[
              plural(applicantCount(vacancy), 'applicant'),
              `Until ${formatDate(vacancy.closes)}`,
              seesBranches && vacancy.branchName,
            ]}
            leading={<IconDisc icon="briefcase-outline" />}
            onPress={() => go('Vacancy', { id: vacancy.id })}
          />
        )}
      />
      {isAdding && <VacancySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
