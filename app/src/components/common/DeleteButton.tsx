import type { ReactElement } from 'react';
import { ask } from '../../platform/dialog';
import Button from './Button';

interface Props {
  /** Such as "this notice". */
  thing: string;
  consequence?: string;
  onDelete(): Promise<unknown>;
}

export default function DeleteButton({
  thing,
  consequence = 'This cannot be undone.',
  onDelete,
}: Props): ReactElement {
  async function confirm(): Promise<void> {
    if (
      await ask({
        title: `Delete ${thing}?`,
        message: consequence,
        action: 'Delete',
        destructive: true,
      })
    ) {
      await onDelete();
    }
  }
  return <Button label="Delete" look="tinted" tone="red" onPress={confirm} />;
}
