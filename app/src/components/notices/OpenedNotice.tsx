import type { ReactElement } from 'react';
import { useNotice } from '../../services/notices';
import Loaded from '../common/Loaded';
import Sheet from '../common/Sheet';
import NoticeCard from './NoticeCard';

interface Props {
  id: string;
  onClose(): void;
}

export default function OpenedNotice({ id, onClose }: Props): ReactElement {
  return (
    <Sheet title="Notice" onClose={onClose}>
      <Loaded query={useNotice({ id })}>{notice => <NoticeCard notice={notice} />}</Loaded>
    </Sheet>
  );
}
