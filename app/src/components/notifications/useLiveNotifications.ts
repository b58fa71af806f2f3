import { useEffect } from 'react';
import type { Notification } from '@school-hr/core/contract/notifications';
import { plural } from '@school-hr/core/rules/format';
import { visit } from '../../navigation/visit';
import { showBanner } from '../../platform/banner';
import { refreshScreens } from '../../services/commands';
import { pollingChannel } from '../../services/notificationChannel';
import { useProfile } from '../../store/profile';
import { ANY_KIND, lookOf, openNotification } from './kinds';

function announce(events: readonly Notification[]): void {
  refreshScreens();
  const unread = events.filter(event => !event.read);
  const latest = unread.at(-1);
  if (!latest) {
    return;
  }
  const { text } = latest;
  showBanner(
    unread.length === 1
      ? { ...lookOf(latest), text, onPress: () => openNotification(latest) }
      : {
          ...ANY_KIND,
          title: plural(unread.length, 'new notification'),
          text,
          onPress: () => visit('Notifications'),
        },
  );
}

/** Shows a banner and refreshes the open lists for each event. Events that come together share one. */
export function useLiveNotifications(): void {
  const { id } = useProfile();
  useEffect(() => {
    const channel = pollingChannel();
    const arrived: Notification[] = [];
    channel.onEvent(event => {
      if (arrived.push(event) === 1) {
        Promise.resolve().then(() => announce(arrived.splice(0)));
      }
    });
    channel.register(id);
    return channel.unregister;
  }, [id]);
}
