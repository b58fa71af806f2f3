import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import Glyph from '../../platform/Glyph';
import { useInk, type Ink } from './Text';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decoration: whatever it stands beside carries the meaning for screen readers. */
export default function Icon({ name, size = 20, tone }: Props): ReactElement {
  return <Glyph name={name} size={size} color={useInk(tone)} />;
}
