import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Notification } from '@school-hr/core/contract/notifications';
import { formatRecent } from '@school-hr/core/rules/recent';
import { useProfile } from '../../store/profile';
import { RADIUS, SPACE, themed } from '../../theme';
import IconDisc from '../common/IconDisc';
import Stack from '../common/Stack';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import { lookOf, openNotification } from './kinds';

export default function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const styles = useStyles();
  const { today } = useProfile();
  const { text, read, date, time } = notification;
  const { icon, tone } = lookOf(notification);
  return (
    <Tappable
      style={[styles.row, !read && styles.unread]}
      onPress={() => openNotification(notification)}
    >
      <IconDisc icon={icon} tone={tone} size={42} />
      <Stack gap="xs" grow>
        <Text kind={read ? 'body' : 'row'} numberOfLines={3}>
          {text}
        </Text>
        <Text kind="caption" tone="quiet">
          {`${formatRecent(date, today)}, ${time}`}
        </Text>
      </Stack>
      {!read && <View role="img" aria-label="Unread" style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.row,
  },
  unread: { backgroundColor: palette.blue.tint },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: palette.blue.text },
}));
