import type { ReactElement } from 'react';
import type { FileFormat } from '@school-hr/core/contract/imports';
import ButtonRow from '../common/ButtonRow';
import DownloadButton from '../common/DownloadButton';

export default function FormatButtons({
  download,
}: {
  download(format: FileFormat): Promise<void>;
}): ReactElement {
  return (
    <ButtonRow>
      <DownloadButton label="Excel" onPress={() => download('xlsx')} />
      <DownloadButton label="CSV" onPress={() => download('csv')} />
    </ButtonRow>
  );
}
