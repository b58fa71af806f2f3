import type { ReactElement } from 'react';
import Disc from './Disc';
import Text from './Text';

export default function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name;
  return (
    <Disc tone="blue" size={size}>
      <Text
        kind="cardTitle"
        tone="blue"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </Disc>
  );
}
