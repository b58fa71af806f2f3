import type { ReactElement } from 'react';
import { plural } from '@school-hr/core/rules/format';
import { useHeadcount } from '../../services/people';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import { inviteNewcomers } from '../people/inviteNewcomers';

/** Adding someone mails them nothing, so this stays until everyone has signed in. */
export default function Newcomers({ branchId }: { branchId?: string }): ReactElement | null {
  const count = useHeadcount({ branchId }).data?.neverSignedIn;
  return count ? (
    <ListRow
      title={`${plural(count, 'person has', 'people have')} yet to sign in`}
      leading={<IconDisc icon="mail-outline" />}
      trailing={
        <Button
          label="Invite"
          look="tinted"
          size="small"
          onPress={() => inviteNewcomers(count, branchId)}
        />
      }
    />
  ) : null;
}
