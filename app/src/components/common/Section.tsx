import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export default function Section({
  title,
  aside,
  children,
}: PropsWithChildren<{ title: string; aside?: ReactNode }>): ReactElement {
  return (
    <Stack gap="sm">
      <Row>
        <Text kind="section" tone="quiet" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}
