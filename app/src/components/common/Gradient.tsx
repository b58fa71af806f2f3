import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import GradientFill from '../../platform/GradientFill';
import { GRADIENTS, ON_GRADIENT, PaletteContext, type GradientName } from '../../theme';

interface Props {
  name: GradientName;
  vertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A gradient ground. What stands on it takes the palette that reads there. */
export default function Gradient({
  name,
  children,
  ...props
}: PropsWithChildren<Props>): ReactElement {
  return (
    <GradientFill colors={GRADIENTS[name]} {...props}>
      <PaletteContext value={ON_GRADIENT}>{children}</PaletteContext>
    </GradientFill>
  );
}
