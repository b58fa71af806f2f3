import type { ReactElement } from 'react';
import type { Failure } from '../../services/failure';
import Callout from '../common/Callout';

export default function SaveFailure({ failure }: { failure?: Failure }): ReactElement | null {
  return failure ? (
    <Callout tone="red" title={failure.headline('')} text={failure.message} />
  ) : null;
}
