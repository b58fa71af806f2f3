import type { ReactElement } from 'react';
import PrintPreview from '../../components/shared/PrintPreview';
import { downloadResult, useResultPage } from '../../services/evaluations';

export default function EvaluationPrintScreen({ id }: { id: string }): ReactElement {
  return (
    <PrintPreview
      title="Evaluation"
      page={useResultPage({ id })}
      onPdf={() => downloadResult({ id })}
    />
  );
}
