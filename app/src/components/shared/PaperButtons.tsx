import type { ReactElement } from 'react';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import PdfButton from './PdfButton';

interface Props {
  onPrintView(): void;
  onPdf(): Promise<void>;
}

/** The two ways to take a payslip or a result away. */
export default function PaperButtons({ onPrintView, onPdf }: Props): ReactElement {
  return (
    <ButtonRow>
      <Button label="Print view" icon="print-outline" look="tinted" onPress={onPrintView} />
      <PdfButton onPress={onPdf} />
    </ButtonRow>
  );
}
