import { useState, type ComponentProps, type ReactElement } from 'react';
import Button from '../common/Button';
import BranchSheet from './BranchSheet';

export default function AddBranchButton(
  button: Omit<ComponentProps<typeof Button>, 'onPress'>,
): ReactElement {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Button icon="add" {...button} onPress={() => setAdding(true)} />
      {isAdding && <BranchSheet onClose={() => setAdding(false)} />}
    </>
  );
}
