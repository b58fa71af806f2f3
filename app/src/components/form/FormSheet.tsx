import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ask } from '../../platform/dialog';
import { enterSubmits } from '../../platform/keyboard';
import type { Tone } from '../../theme';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import SaveFailure from './SaveFailure';
import { useIsCramped } from './useIsCramped';
import type { SavingForm } from './useSavingForm';

interface Props<Values extends FieldValues> {
  title: string;
  form: SavingForm<Values>;
  action?: string;
  tone?: Tone;
  /** Stays in view above the buttons, such as a running total, while there is room. */
  summary?: ReactNode;
  onClose(): void;
}

const DISCARD = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  destructive: true,
};

export default function FormSheet<Values extends FieldValues>({
  title,
  form,
  action = 'Save',
  tone,
  summary,
  onClose,
  children,
}: PropsWithChildren<Props<Values>>): ReactElement {
  const isCramped = useIsCramped();
  function close(): void {
    if (form.isDirty) {
      ask(DISCARD).then(agreed => agreed && onClose());
    } else {
      onClose();
    }
  }
  const footer = (
    <>
      {!isCramped && summary}
      <SaveFailure failure={form.failure} />
      <ButtonRow>
        <Button label="Cancel" look="plain" onPress={close} />
        <Button label={action} tone={tone} busy={form.isSaving} onPress={form.submit} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} footer={footer} draggable={!form.isDirty} onClose={close}>
      <Stack gap="lg" {...enterSubmits(() => form.isSaving || form.submit())}>
        {children}
        {isCramped && summary}
      </Stack>
    </Sheet>
  );
}
