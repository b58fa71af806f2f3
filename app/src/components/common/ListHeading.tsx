import type { PropsWithChildren, ReactElement } from 'react';
import Row from './Row';
import Text from './Text';

/** A count or title over a list, with its small buttons as children. */
export default function ListHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="sm">
      <Text kind="cardTitle" grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}
