import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientFillProps } from './types';

export default function GradientFill({
  colors,
  vertical,
  style,
  children,
}: GradientFillProps): ReactElement {
  const fill = {
    backgroundColor: colors[0],
    backgroundImage: `linear-gradient(to bottom ${vertical ? '' : 'right'}, ${colors.join()})`,
  };
  return <View style={[fill, style]}>{children}</View>;
}
