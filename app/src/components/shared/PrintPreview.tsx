import type { ReactElement } from 'react';
import type { PrintView } from '@school-hr/core/contract/printing';
import PrintFrame, { printFrame } from '../../platform/PrintFrame';
import type { Query } from '../../services/queries';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import Text from '../common/Text';
import PdfButton from './PdfButton';

interface Props {
  title: string;
  page: Query<PrintView>;
  /** A call made with `defineDownload`. */
  onPdf(): Promise<void>;
}

/** A whole screen that shows a printable page, to print or to take away as a PDF. */
export default function PrintPreview({ title, page, onPdf }: Props): ReactElement {
  const footer = page.data && (
    <>
      <ButtonRow>
        {printFrame && (
          <Button label="Print" icon="print-outline" look="tinted" onPress={printFrame} />
        )}
        <PdfButton onPress={onPdf} />
      </ButtonRow>
      {!printFrame && (
        <Text kind="caption" tone="quiet" align="center">
          To print, share the PDF and choose Print.
        </Text>
      )}
    </>
  );
  return (
    <Screen title={title} fixed footer={footer}>
      <Loaded query={page}>{({ html }) => <PrintFrame title={title} html={html} />}</Loaded>
    </Screen>
  );
}
