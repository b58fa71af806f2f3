import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { csvFile, xlsxFile } from './tables';

const table = {
  name: 'register',
  headings: ['Code', 'Name', 'Days', 'Net'],
  rows: [
    ['007', '=HYPERLINK("x")', 1.5, { amount: '-5.00' }],
    ['000123456789012345678', 'கவிதா <&>', null, { amount: '27000.10' }],
  ],
};

test('a CSV disarms formulas and leaves negative amounts alone', () => {
  expect(csvFile(table).body).toBe(
    '\ufeffCode,Name,Days,Net\r\n' +
      '007,"\'=HYPERLINK(""x"")",1.5,-5.00\r\n' +
      '000123456789012345678,கவிதா <&>,,27000.10\r\n',
  );
});

test('an xlsx keeps text as text, with its leading zeros, and amounts as numbers', async () => {
  const { fileName, body } = await xlsxFile(table);
  expect(fileName).toBe('register.xlsx');
  expect(await readSheet(body)).toEqual([
    table.headings,
    ['007', '=HYPERLINK("x")', 1.5, -5],
    ['000123456789012345678', 'கவிதா <&>', null, 27000.1],
  ]);
});
