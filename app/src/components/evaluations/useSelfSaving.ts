import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ask } from '../../platform/dialog';
import { asFailure, type Failure } from '../../services/failure';

const PAUSE_MS = 800;
const RETRY_MS = 5000;

const LEAVE_UNSAVED = {
  title: 'Leave without saving?',
  message: 'Your latest changes could not be saved.',
  action: 'Leave',
  destructive: true,
};

export interface SelfSaving {
  isSaved: boolean;
  /** Why the draft is not saved. */
  failure?: Failure;
  submit(): Promise<void>;
}

/** Saves a draft when the values pause and before the screen closes, and keeps trying if it cannot. */
export function useSelfSaving<Values>(
  values: Values,
  save: (values: Values, submitted: boolean) => Promise<unknown>,
): SelfSaving {
  const navigation = useNavigation();
  const text = JSON.stringify(values);
  const [savedText, setSavedText] = useState(text);
  const [failure, setFailure] = useState<Failure>();
  const lastSend = useRef<Promise<unknown>>(Promise.resolve());
  const isSubmitted = useRef(false);
  const isSaved = text === savedText;

  // One at a time, so that a slow draft never lands after a newer one or after the submission.
  function send(submitted: boolean): Promise<void> {
    const turn = Promise.allSettled([lastSend.current]).then(async () => {
      if (!isSubmitted.current) {
        await save(JSON.parse(text), submitted);
        isSubmitted.current = submitted;
        setSavedText(text);
        setFailure(undefined);
      }
    });
    lastSend.current = turn;
    return turn;
  }

  const saveDraft = useEffectEvent(() => send(false).catch(error => setFailure(asFailure(error))));
  useEffect(() => {
    if (isSaved) {
      return;
    }
    const timer = setTimeout(() => saveDraft(), failure ? RETRY_MS : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isSaved, failure]);

  usePreventRemove(!isSaved, async ({ data }) => {
    const mayLeave = await send(false).then(
      () => true,
      () => ask(LEAVE_UNSAVED),
    );
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return { isSaved, failure: isSaved ? undefined : failure, submit: () => send(true) };
}
