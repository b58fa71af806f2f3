import { useState, type ReactElement } from 'react';
import Button from '../common/Button';

interface Props<Item> {
  items: readonly Item[];
  children(item: Item): ReactElement;
}

export default function FirstFew<Item>({ items, children }: Props<Item>): ReactElement {
  const [count, setCount] = useState(8);
  return (
    <>
      {items.slice(0, count).map(item => children(item))}
      {items.length > count && (
        <Button label="Show more" look="link" onPress={() => setCount(count + 100)} />
      )}
    </>
  );
}
