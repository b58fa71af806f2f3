import { isUtf8 } from 'node:buffer';
import { invalid, Refusal } from '../../../errors';
import type { Work } from '../../../work/work';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = 'PK\x03\x04';
const UNREADABLE = invalid(
  'file',
  'That file cannot be read. Save it as .xlsx or CSV, without a password, or as .ics for holidays.',
);

async function readByContent(work: Work, bytes: Buffer): Promise<Sheet[]> {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    return (await import('./workbook')).readWorkbook(bytes);
  }
  const { decodeBuffer } = await import('encoding-sniffer');
  const decoded = decodeBuffer(bytes, {
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
  const text = decoded.replace(/\r\n?/g, '\n');
  if (/^%PDF|^[^\n]*\0/.test(text)) {
    throw UNREADABLE;
  }
  return /^\s*BEGIN:VCALENDAR/i.test(text)
    ? (await import('./calendar')).readCalendar(work, text.trim())
    : [(await import('./csv')).readCsv(text)];
}

/** The sheets of a file that have something in them. */
export async function readSheets(work: Work, bytes: Buffer = Buffer.alloc(0)): Promise<Sheet[]> {
  try {
    return (await readByContent(work, bytes)).filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw error instanceof Refusal ? error : UNREADABLE;
  }
}
