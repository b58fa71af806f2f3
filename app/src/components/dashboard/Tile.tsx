import type { ReactElement } from 'react';
import type { BadgeLook } from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props extends Required<BadgeLook> {
  caption: string;
  onPress(): void;
}

export default function Tile({ label, caption, icon, tone, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Row gap="xs">
          <Text kind="sheetTitle" grow>
            {label}
          </Text>
          <Icon name={icon} tone={tone} />
        </Row>
        <Text kind="caption" tone="quiet">
          {caption}
        </Text>
      </Stack>
    </Card>
  );
}
