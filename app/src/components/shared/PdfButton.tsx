import type { ReactElement } from 'react';
import { IS_PHONE_APP } from '../../platform/device';
import Button from '../common/Button';

export default function PdfButton({ onPress }: { onPress(): Promise<void> }): ReactElement {
  return IS_PHONE_APP ? (
    <Button label="Share PDF" icon="share-outline" onPress={onPress} />
  ) : (
    <Button label="Save PDF" icon="download-outline" onPress={onPress} />
  );
}
