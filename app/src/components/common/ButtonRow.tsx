import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import Columns from './Columns';

export const InButtonRowContext = createContext(false);

/** Buttons of equal width and height, the main one last. */
export default function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <InButtonRowContext value>
      <Columns least={130}>{children}</Columns>
    </InButtonRowContext>
  );
}
