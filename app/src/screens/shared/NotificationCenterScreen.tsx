import type { ReactElement } from 'react';
import { formatCount } from '@school-hr/core/rules/format';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import NotificationRow from '../../components/notifications/NotificationRow';
import { markAllRead, useNotifications, useUnreadCount } from '../../services/notifications';

export default function NotificationCenterScreen(): ReactElement {
  const unread = useUnreadCount({}).data?.unread;
  return (
    <Screen title="Notifications" fixed>
      <PagedList
        list={useNotifications()}
        header={
          unread ? (
            <ListHeading title={`${formatCount(unread)} unread`}>
              <Button
                label="Mark all read"
                icon="checkmark-done"
                look="tinted"
                size="small"
                onPress={() => markAllRead({})}
              />
            </ListHeading>
          ) : null
        }
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications',
          hint: 'Anything that concerns you appears here as it happens.',
        }}
        renderRow={notification => <NotificationRow notification={notification} />}
      />
    </Screen>
  );
}
