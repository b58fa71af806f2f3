import { createRef, type ReactElement } from 'react';
import type { PrintFrameProps } from './PrintFrame';

const frame = createRef<HTMLIFrameElement>();
const FILL = { flex: 1, border: 0 };

export const printFrame = (): void => frame.current?.contentWindow?.print();

export default function PrintFrame({ title, html }: PrintFrameProps): ReactElement {
  // No script may run inside. These two rights are what it takes to print the frame from here.
  return (
    <iframe
      ref={frame}
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin allow-modals"
      style={FILL}
    />
  );
}
