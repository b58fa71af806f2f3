import type { PropsWithChildren, ReactElement } from 'react';
import { ROLE_NAMES, type Role } from '@school-hr/core/contract/actions';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  name: string;
  role: Role;
  size?: number;
}

/** Avatar, name and role, with any further badges as children. */
export default function Identity({
  name,
  role,
  size = 72,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Row>
      <Avatar name={name} size={size} />
      <Stack gap="xs" grow>
        <Text kind="cardTitle">{name}</Text>
        <Row gap="xs" wrap>
          <Badge label={ROLE_NAMES[role]} tone="blue" />
          {children}
        </Row>
      </Stack>
    </Row>
  );
}
