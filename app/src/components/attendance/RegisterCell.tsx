import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayState } from '@school-hr/core/contract/attendance';
import { usePalette } from '../../theme';
import Icon from '../common/Icon';
import { STANDING_LOOKS } from './standings';

/** `size` is the icon's. A day off is left blank, so that the weeks stand apart. */
export default function RegisterCell({
  state,
  size,
}: {
  state: DayState | null;
  size: number;
}): ReactElement {
  const palette = usePalette();
  const look = state && state !== 'off' ? STANDING_LOOKS[state] : undefined;
  const face = {
    height: size * 2,
    borderRadius: size / 2.5,
    backgroundColor: look && palette[look.tone].tint,
    borderColor: palette.border,
  };
  return (
    <View style={[styles.cell, face, state === null && styles.undecided]}>
      {look && <Icon name={look.icon} tone={look.tone} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', marginHorizontal: '5%' },
  undecided: { borderWidth: 1 },
});
