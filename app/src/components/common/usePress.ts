import { useState } from 'react';
import { ask } from '../../platform/dialog';
import { rememberFocus } from '../../platform/keyboard';
import { asFailure } from '../../services/failure';

/** Runs an action. One that answers with a promise is busy until it settles, and shows its failure. */
export function usePress(action: () => unknown): { isBusy: boolean; press(): Promise<void> } {
  const [isBusy, setBusy] = useState(false);
  async function press(): Promise<void> {
    const restoreFocus = rememberFocus();
    const outcome = action();
    if (!(outcome instanceof Promise)) {
      return;
    }
    setBusy(true);
    try {
      await outcome;
    } catch (error) {
      const failure = asFailure(error);
      ask({ title: failure.headline('That did not work'), message: failure.message });
    } finally {
      setBusy(false);
      restoreFocus();
    }
  }
  return { isBusy, press };
}
