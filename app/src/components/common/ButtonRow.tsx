import type { PropsWithChildren, ReactElement } from 'react';
import Columns from './Columns';

/** Buttons of equal width, the main one last. */
export default function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <Columns least={130}>{children}</Columns>;
}
