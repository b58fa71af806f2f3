import type { ReactElement } from 'react';
import type { ScreenName } from '../../navigation/screens';
import { RADIUS, SPACE, themed } from '../../theme';
import Icon, { type IconName } from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Stack from '../common/Stack';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

interface Props {
  lines: readonly { name: ScreenName; label: string; icon: IconName }[];
  onOpen(name: ScreenName): void;
}

export default function MenuCard({ lines, onOpen }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.card}>
      {lines.map(({ name, label, icon }, index) => (
        <Tappable
          key={name}
          style={[styles.line, index > 0 && styles.ruled]}
          onPress={() => onOpen(name)}
        >
          <IconDisc icon={icon} size={32} />
          <Text kind="row" grow>
            {label}
          </Text>
          <Icon name="chevron-forward" tone="quiet" size={16} />
        </Tappable>
      ))}
    </Stack>
  );
}

const useStyles = themed(palette => ({
  card: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
}));
