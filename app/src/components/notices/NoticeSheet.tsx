import { useState, type ReactElement } from 'react';
import { noticeFields, type Address, type Notice } from '@school-hr/core/contract/notices';
import { plural } from '@school-hr/core/rules/format';
import { editNotice, postNotice, removeNotice, useNoticeReach } from '../../services/notices';
import { skipToken } from '../../services/queries';
import { useProfile, useReach } from '../../store/profile';
import { newId } from '../../utils/newId';
import BranchField from '../calendar/BranchField';
import DeleteButton from '../common/DeleteButton';
import Text from '../common/Text';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import { AUDIENCE_NAMES } from './audiences';

const AUDIENCES = Object.entries(AUDIENCE_NAMES).map(([value, label]) => ({ value, label }));

/** "Everyone" hides the branch field, so a branch chosen earlier no longer counts. */
function asShown({ audience, branchId }: Address): Address {
  return { audience, branchId: audience === 'all' ? null : branchId };
}

interface Props {
  notice?: Notice;
  onClose(): void;
}

export default function NoticeSheet({ notice, onClose }: Props): ReactElement {
  const [id] = useState(notice?.id ?? newId);
  const { branchId: ownBranchId } = useProfile();
  const reachesAll = useReach('notices.manage') === 'institution';
  const widest: Address = reachesAll
    ? { audience: 'all', branchId: null }
    : { audience: 'branch', branchId: ownBranchId };
  const form = useSavingForm({
    schema: noticeFields,
    defaults: notice
      ? {
          ...notice,
          audience: notice.branchId && notice.audience === 'all' ? 'branch' : notice.audience,
        }
      : { title: '', body: '', ...widest },
    save: values =>
      (notice ? editNotice : postNotice)({ ...values, ...asShown(values), id }).then(onClose),
  });
  const address = asShown(form.watch());
  const lacksBranch = address.audience === 'branch' && !address.branchId;
  const reach = useNoticeReach(lacksBranch ? skipToken : address).data;
  const summary = reach && (
    <Text tone="quiet" align="center">
      {`Reaches ${plural(reach.staff, 'member of staff', 'staff')} and ${plural(reach.students, 'student')}`}
    </Text>
  );

  return (
    <FormSheet
      title={notice ? 'Edit notice' : 'New notice'}
      form={form}
      action={notice ? 'Save' : 'Post'}
      summary={summary}
      onClose={onClose}
    >
      <TextField form={form} name="title" label="Title" />
      <TextField form={form} name="body" kind="prose" label="Message" />
      <ChoiceField
        form={form}
        name="audience"
        label="Audience"
        options={AUDIENCES.filter(({ value }) => reachesAll || value !== 'all')}
        hint="Only people who can sign in are counted."
      />
      {reachesAll && address.audience !== 'all' && (
        <BranchField form={form} name="branchId" orAll={address.audience !== 'branch'} />
      )}
      {notice && (
        <DeleteButton thing="this notice" onDelete={() => removeNotice({ id }).then(onClose)} />
      )}
    </FormSheet>
  );
}
