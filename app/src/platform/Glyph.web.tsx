import CODE_POINTS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './types';

/** The library's own component would bring all of react-native-web into the bundle. */
export default function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span className="glyph" style={{ fontSize: size, color }} aria-hidden>
      {String.fromCodePoint(CODE_POINTS[name])}
    </span>
  );
}
