import type { ReactElement } from 'react';
import PrintPreview from '../../components/shared/PrintPreview';
import { downloadPayslip, usePayslipPage } from '../../services/payslips';

export default function PayslipPrintScreen({ id }: { id: string }): ReactElement {
  return (
    <PrintPreview
      title="Printable payslip"
      page={usePayslipPage({ id })}
      onPdf={() => downloadPayslip({ id })}
    />
  );
}
