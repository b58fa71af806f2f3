import type { ReactElement } from 'react';
import { visit } from '../../navigation/visit';
import { useUnreadCount } from '../../services/notifications';
import IconButton from '../common/IconButton';

export default function Bell(): ReactElement {
  const unread = useUnreadCount({}).data?.unread;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
      count={unread}
      onPress={() => visit('Notifications')}
    />
  );
}
