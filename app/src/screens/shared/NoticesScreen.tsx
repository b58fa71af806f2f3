import { useState, type ReactElement } from 'react';
import type { Notice } from '@school-hr/core/contract/notices';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import NoticeCard from '../../components/notices/NoticeCard';
import NoticeSheet from '../../components/notices/NoticeSheet';
import OpenedNotice from '../../components/notices/OpenedNotice';
import { useSetParams } from '../../navigation/go';
import { useNotices } from '../../services/notices';
import { useReach } from '../../store/profile';

interface Params {
  /** The notice that a notification opened. */
  id?: string;
}

export default function NoticesScreen({ id }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<{ notice?: Notice }>();
  const header = useReach('notices.manage') && (
    <ListHeading title="Notice board">
      <Button label="New notice" icon="add" size="small" onPress={() => setSheet({})} />
    </ListHeading>
  );
  return (
    <Screen title="Notices" fixed>
      <PagedList
        list={useNotices({})}
        header={header}
        empty={{
          icon: 'megaphone-outline',
          title: 'No notices yet',
          hint: 'News from the school appears here.',
        }}
        renderRow={notice => <NoticeCard notice={notice} onEdit={() => setSheet({ notice })} />}
      />
      {sheet && <NoticeSheet {...sheet} onClose={() => setSheet(undefined)} />}
      {id && <OpenedNotice id={id} onClose={() => setParams({ id: undefined })} />}
    </Screen>
  );
}
