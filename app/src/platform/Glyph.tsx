import Ionicons from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { GlyphProps } from './types';

export default function Glyph(props: GlyphProps): ReactElement {
  return <Ionicons {...props} aria-hidden />;
}
