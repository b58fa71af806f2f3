import type { ReactElement } from 'react';
import { formatScore, TOP_SCORE } from '@school-hr/core/rules/evaluation';
import type { Tone } from '../../theme';
import Meter from '../charts/Meter';

interface Props {
  label: string;
  score: number | null;
  tone?: Tone;
}

export default function ScoreMeter({ score, ...meter }: Props): ReactElement {
  return <Meter {...meter} figure={formatScore(score)} filled={(score ?? 0) / TOP_SCORE} />;
}
