import type { ReactElement } from 'react';
import Button from './Button';

interface Props {
  label: string;
  /** A call made with `defineDownload`. */
  onPress(): Promise<void>;
}

export default function DownloadButton(props: Props): ReactElement {
  return <Button icon="download-outline" look="tinted" size="small" {...props} />;
}
