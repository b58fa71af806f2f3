import type { ReactElement } from 'react';
import Avatar from './Avatar';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A person, as the first column of a table shows them. */
export default function NameCell({
  name,
  detail,
}: {
  name: string;
  detail?: string | null;
}): ReactElement {
  return (
    <Row grow>
      <Avatar name={name} size={36} />
      <Stack gap="none" grow>
        <Text kind="row" numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text kind="caption" tone="quiet" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
