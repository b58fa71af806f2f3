import { useState, type ReactNode } from 'react';
import { pointNorthOf, type Point } from '@school-hr/core/rules/geofence';
import { locate } from '../../platform/location';
import { useProfile } from '../../store/profile';
import Pills from '../common/Pills';
import Section from '../common/Section';

const POSITIONS = [
  { value: 'gate', label: 'At the gate', simulated: { metres: 40, accuracyM: 12 } },
  { value: 'away', label: '800 m away', simulated: { metres: 800, accuracyM: 12 } },
  { value: 'weak', label: 'Weak', simulated: { metres: 40, accuracyM: 250 } },
  { value: 'real', label: 'Real' },
];

/** The device's position. The demo also offers simulated ones, with a chooser to draw. */
export function useLocator(campus: Point): { locate: typeof locate; demoChooser: ReactNode } {
  const [chosen, setChosen] = useState('gate');
  if (!useProfile().demo) {
    return { locate, demoChooser: null };
  }
  const simulated = POSITIONS.find(({ value }) => value === chosen)?.simulated;
  return {
    locate: simulated
      ? async () => ({ ...pointNorthOf(campus, simulated.metres), accuracyM: simulated.accuracyM })
      : locate,
    demoChooser: (
      <Section title="Demo position">
        <Pills label="Demo position" options={POSITIONS} value={chosen} onChange={setChosen} />
      </Section>
    ),
  };
}
