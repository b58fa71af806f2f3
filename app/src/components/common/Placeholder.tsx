import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import Icon, { type IconName } from './Icon';
import Stack from './Stack';
import Text, { type Ink } from './Text';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  tone?: Ink;
  action?: ReactNode;
}

/** What stands where there is nothing to show. */
export default function Placeholder({
  icon,
  title,
  hint,
  tone = 'quiet',
  action,
}: PlaceholderProps): ReactElement {
  return (
    <Stack align="center" style={styles.room}>
      <Icon name={icon} tone={tone} size={48} />
      <Stack gap="xs">
        <Text kind="cardTitle" align="center">
          {title}
        </Text>
        <Text tone="quiet" align="center">
          {hint}
        </Text>
      </Stack>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: 'center', maxWidth: 420, paddingHorizontal: SPACE.lg, paddingVertical: 40 },
});
