import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import type { AttendanceRecord, MyDay } from '@school-hr/core/contract/attendance';
import { minutesOf } from '@school-hr/core/rules/dates';
import { ask } from '../../platform/dialog';
import { buzz } from '../../platform/haptics';
import { checkIn, checkOut } from '../../services/attendance';
import Button from '../common/Button';
import { attempt } from './attempt';
import CheckInResult from './CheckInResult';
import ObstacleCallout, { type Obstacle } from './ObstacleCallout';
import { useLocator } from './useLocator';

const LIKELY_A_SLIP_MIN = 30;

export default function CheckInButton({
  day: { record, campus, time },
}: {
  day: MyDay;
}): ReactElement {
  const [obstacle, setObstacle] = useState<Obstacle>();
  const [result, setResult] = useState<AttendanceRecord>();
  const { locate, demoChooser } = useLocator(campus);
  const isFocused = useRef(true);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => (isFocused.current = false);
    }, []),
  );
  const isIn = Boolean(record?.checkIn);

  async function press(): Promise<void> {
    buzz('tap');
    const arrived = record?.checkInTime;
    if (arrived && minutesOf(time) - minutesOf(arrived) < LIKELY_A_SLIP_MIN) {
      const message = `You checked in at ${arrived}, and cannot check in again today.`;
      if (!(await ask({ title: 'Check out already?', message, action: 'Check out' }))) {
        return;
      }
    }
    setObstacle(undefined);
    const outcome = await attempt({
      locate,
      send: isIn ? checkOut : checkIn,
      isOnScreen: () => isFocused.current && AppState.currentState !== 'background',
      onRetry: () => setObstacle('retrying'),
    }).finally(() => setObstacle(undefined));
    if (typeof outcome === 'string') {
      buzz('failure');
      setObstacle(outcome);
    } else {
      buzz('success');
      setResult(outcome);
    }
  }

  return (
    <>
      {!record?.checkOut && (
        <>
          <Button
            label={isIn ? 'Check out' : 'Check in'}
            icon={isIn ? 'exit-outline' : 'location'}
            size="large"
            gradient="action"
            onPress={press}
          />
          {obstacle && <ObstacleCallout obstacle={obstacle} />}
          {demoChooser}
        </>
      )}
      {result && <CheckInResult record={result} onDone={() => setResult(undefined)} />}
    </>
  );
}
