import { useState, type ReactElement } from 'react';
import { go } from '../../navigation/go';
import { downloadList } from '../../services/imports';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import FormatButtons from './FormatButtons';

interface Props {
  kind: keyof typeof downloadList;
  branchId?: string;
}

const CONTENTS = {
  people:
    'The file holds active and former staff with their salaries and bank details, so keep it private.',
  students: 'The file holds the students of every class.',
};

/** Two small buttons, for a `Row` or a `ListHeading`. */
export default function ImportExport({ kind, branchId }: Props): ReactElement {
  const [isExporting, setExporting] = useState(false);
  const close = (): void => setExporting(false);
  return (
    <>
      <Button
        label="Import"
        icon="cloud-upload-outline"
        look="tinted"
        size="small"
        onPress={() => go('Import', { kind })}
      />
      <Button
        label="Export"
        icon="download-outline"
        look="tinted"
        size="small"
        onPress={() => setExporting(true)}
      />
      {isExporting && (
        <Sheet title="Export" onClose={close}>
          <Text>{CONTENTS[kind]} You can edit it and import it again.</Text>
          <FormatButtons
            download={format => downloadList[kind]({ format, branchId }).then(close)}
          />
        </Sheet>
      )}
    </>
  );
}
