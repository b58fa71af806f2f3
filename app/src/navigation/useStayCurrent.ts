import { useEffect } from 'react';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { onWakeUp } from '../platform/wakeUps';
import { reloadProfile } from '../services/account';
import { refreshScreens } from '../services/commands';

function catchUp(): void {
  reloadProfile();
  refreshScreens();
}

/** The timer is for an app left open overnight, which must show the new day. */
export function useStayCurrent(): void {
  useEffect(() => {
    reloadProfile();
    const timer = setInterval(catchUp, 5 * MINUTE_MS);
    const stopWaking = onWakeUp(catchUp);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, []);
}
