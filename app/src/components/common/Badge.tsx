import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export interface BadgeLook {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone, icon }: BadgeLook): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text kind="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.row,
  },
});
