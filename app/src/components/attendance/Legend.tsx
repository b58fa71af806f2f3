import type { ReactElement } from 'react';
import type { BadgeLook } from '../common/Badge';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

export default function Legend({ looks }: { looks: readonly Required<BadgeLook>[] }): ReactElement {
  return (
    <Row wrap aria-hidden>
      {looks.map(({ label, icon, tone }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} tone={tone} size={14} />
          <Text kind="caption" tone="quiet">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
