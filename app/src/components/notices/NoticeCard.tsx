import type { ReactElement } from 'react';
import type { Notice } from '@school-hr/core/contract/notices';
import { formatDate } from '@school-hr/core/rules/format';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { addressOf } from './audiences';

interface Props {
  notice: Notice;
  onEdit?(): void;
}

export default function NoticeCard({ notice, onEdit }: Props): ReactElement {
  return (
    <Card>
      <Row>
        <IconDisc icon="megaphone-outline" />
        <Stack gap="none" grow>
          <Text kind="cardTitle">{notice.title}</Text>
          <Text kind="caption" tone="quiet">
            {addressOf(notice)}
          </Text>
        </Stack>
        {notice.canEdit && onEdit && (
          <IconButton icon="create-outline" label={`Edit ${notice.title}`} onPress={onEdit} />
        )}
      </Row>
      <Text selectable>{notice.body}</Text>
      <Text kind="caption" tone="quiet">
        {`${notice.authorName} · ${formatDate(notice.postedOn)}${notice.edited ? ' · Edited' : ''}`}
      </Text>
    </Card>
  );
}
