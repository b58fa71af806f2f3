import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { Printable } from '../printable';
import { layOut } from './layout';
import { heightOf, type Strip } from './strips';

const MARGIN = 40;
const SMALLEST_SCALE = 0.65;

export function drawPdf(printable: Printable): Promise<Buffer> {
  const { issuer, title, subtitle, onePage } = printable;
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 0,
    lang: 'en',
    info: { Title: `${title}, ${subtitle}`, Author: issuer },
  });
  const width = pdf.page.width - 2 * MARGIN;
  const height = pdf.page.height - 2 * MARGIN;
  const layOutAt = (factor: number): Strip[] =>
    layOut(pdf, printable, { left: 0, width: width / factor });

  const natural = layOutAt(1);
  const fitting = Math.floor((100 * height) / heightOf(natural)) / 100;
  const scale = onePage && fitting < 1 && fitting >= SMALLEST_SCALE ? fitting : 1;

  let top = 0;
  pdf.translate(MARGIN, MARGIN).scale(scale);
  for (const strip of scale === 1 ? natural : layOutAt(scale)) {
    if (top + strip.height > height / scale) {
      pdf.addPage().translate(MARGIN, MARGIN).scale(scale);
      top = 0;
    }
    strip.draw(top);
    top += strip.height;
  }
  pdf.end();
  return buffer(pdf);
}
