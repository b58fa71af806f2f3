import { useState, type ReactElement } from 'react';
import type { Applicant, Stage } from '@school-hr/core/contract/recruitment';
import { formatDate } from '@school-hr/core/rules/format';
import Badge from '../../components/common/Badge';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import IconButton from '../../components/common/IconButton';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import ApplicantDetail from '../../components/recruitment/ApplicantDetail';
import ApplicantSheet from '../../components/recruitment/ApplicantSheet';
import {
  applicantCount,
  STAGE_LOOKS,
  STAGE_OPTIONS,
  vacancyLook,
} from '../../components/recruitment/stages';
import VacancySheet from '../../components/recruitment/VacancySheet';
import { useSetParams } from '../../navigation/go';
import { useApplicants, useVacancy } from '../../services/recruitment';

interface Params {
  id: string;
  stage?: Stage;
}

export default function VacancyScreen({ id, stage }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<'vacancy' | 'newApplicant' | Applicant>();
  const close = (): void => setSheet(undefined);
  const vacancy = useVacancy({ id }).data;

  const header = vacancy && (
    <>
      <Card title={vacancy.title} aside={<Badge {...vacancyLook(vacancy)} />}>
        <Fact label="Department" value={vacancy.department} />
        <Fact label="Branch" value={vacancy.branchName} />
        <Fact
          label="Openings filled"
          value={`${vacancy.applicants.hired ?? 0} of ${vacancy.openings}`}
        />
        <Fact label="Closing date" value={formatDate(vacancy.closes)} />
      </Card>
      <ListHeading title="Applicants">
        <Button
          label="Add applicant"
          icon="add"
          size="small"
          onPress={() => setSheet('newApplicant')}
        />
      </ListHeading>
      <Pills
        label="Show"
        options={[
          { value: undefined, label: 'All', count: applicantCount(vacancy) },
          ...STAGE_OPTIONS.map(option => ({
            ...option,
            count: vacancy.applicants[option.value] ?? 0,
          })),
        ]}
        value={stage}
        onChange={chosen => setParams({ stage: chosen })}
      />
    </>
  );
  return (
    <Screen
      title="Vacancy"
      fixed
      actions={
        vacancy && (
          <IconButton
            icon="create-outline"
            label="Edit vacancy"
            onPress={() => setSheet('vacancy')}
          />
        )
      }
    >
      <PagedList
        list={useApplicants({ vacancyId: id, stage })}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'No applicants here',
          hint: 'Add each application as it arrives.',
        }}
        renderRow={applicant => (
          <ListRow
            title={applicant.name}
            details={[applicant.contact]}
            leading={<Avatar name={applicant.name} />}
            trailing={<Badge {...STAGE_LOOKS[applicant.stage]} />}
            onPress={() => setSheet(applicant)}
          />
        )}
      />
      {sheet === 'vacancy' && <VacancySheet vacancy={vacancy} onClose={close} />}
      {sheet === 'newApplicant' && <ApplicantSheet vacancyId={id} onClose={close} />}
      {vacancy && typeof sheet === 'object' && (
        <ApplicantDetail vacancy={vacancy} applicant={sheet} onClose={close} />
      )}
    </Screen>
  );
}
