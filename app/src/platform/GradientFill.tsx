import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientFillProps } from './types';

export default function GradientFill({ vertical, ...props }: GradientFillProps): ReactElement {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: vertical ? 0 : 1, y: 1 }} {...props} />;
}
