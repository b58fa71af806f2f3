import type { ReactElement } from 'react';
import { WORST_ACCURACY_M } from '@school-hr/core/rules/geofence';
import { HOW_TO_ALLOW, openLocationSettings } from '../../platform/location';
import type { LocationFault } from '../../platform/types';
import Button from '../common/Button';
import Callout from '../common/Callout';

export type Obstacle = LocationFault | 'mocked' | 'retrying' | 'offline';

const ADVICE: Record<Obstacle, { title: string; text: string }> = {
  denied: {
    title: 'Location is not allowed',
    text: `Check-in needs your position to confirm that you are on campus. It is read only when you tap, never in the background. ${HOW_TO_ALLOW}`,
  },
  off: {
    title: 'Location is switched off',
    text: 'Switch on this device’s location, then try again.',
  },
  approximate: {
    title: 'Precise location is off',
    text: 'An approximate position cannot show that you are on campus. Switch on precise location, then try again.',
  },
  weak: {
    title: 'Weak location, retry',
    text: `Your position is not known to within ${WORST_ACCURACY_M} metres. Step outside or near a window, and switch on Wi-Fi.`,
  },
  insecure: {
    title: 'This address is not secure',
    text: 'Browsers give a position only to https addresses. Ask your school for the secure one.',
  },
  mocked: {
    title: 'Mock location is on',
    text: 'Another app is setting this phone’s position. Switch it off, then try again.',
  },
  retrying: {
    title: 'No connection',
    text: 'Trying again for two minutes. Keep this screen open.',
  },
  offline: {
    title: 'No connection',
    text: 'The server could not be reached. Connect and try again, or ask for a correction later.',
  },
};

export default function ObstacleCallout({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const needsSettings = obstacle === 'denied' || obstacle === 'off' || obstacle === 'approximate';
  return (
    <Callout tone="amber" {...ADVICE[obstacle]}>
      {needsSettings && (
        <Button
          label="Open settings"
          icon="settings-outline"
          tone="amber"
          size="small"
          onPress={() => openLocationSettings(obstacle)}
        />
      )}
    </Callout>
  );
}
