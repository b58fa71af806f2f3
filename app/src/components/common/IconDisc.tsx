import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import Disc from './Disc';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone = 'blue', size = 40 }: Props): ReactElement {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </Disc>
  );
}
