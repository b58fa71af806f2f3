import type { Download } from '@school-hr/core/contract/fields';
import type { Printable } from '../printable';

export async function pdfFile(printable: Printable): Promise<Download> {
  const { drawPdf } = await import('./draw');
  return {
    fileName: `${printable.name}.pdf`,
    contentType: 'application/pdf',
    body: await drawPdf(printable),
  };
}
