import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { newSchool } from '../../../../test/harness';
import { sendFile } from '../../../../test/imports';

const HEADINGS = 'Code,Name,Join date,Salary';
const CLEAN = [HEADINGS, '007,José Müller,2021-06-03,30000.50', '008,Ana Rao,1998-12-25,120000'];
const preview = (file, options) => sendFile(admin, 'people', file, options);
const workbook = sheets => writeXlsx(sheets).toBuffer();
const asDate = text => ({ value: new Date(text), format: 'mm/dd/yy' });

let admin;
beforeAll(async () => {
  ({ admin } = await newSchool());
  await preview(CLEAN, { commit: true });
});

test.each(
  Object.entries({
    'a byte-order mark': Buffer.from(`\ufeff${CLEAN.join('\r\n')}`),
    'Windows-1252': Buffer.from(CLEAN.join('\r\n'), 'latin1'),
    'UTF-16 and tabs': Buffer.from(`\ufeff${CLEAN.join('\r\n').replaceAll(',', '\t')}`, 'utf16le'),
    'mixed line ends': Buffer.from(`${CLEAN[0]}\r\n${CLEAN[1]}\r${CLEAN[2]}\n`),
    'semicolons, decimal commas and a title': [
      'Hillside School, staff list',
      '',
      'Staff ID;Name;Date of joining;Gross (₹)',
      '007;José Müller;03.06.21;30.000,50',
      ';;;',
      '008;Ana Rao;25.12.98;120.000',
    ],
    'names apart, stray spaces and a total': [
      'S.No, SALARY ,Surname,First Name,DOJ,Emp No',
      '1,"Rs. 30,000.50", Müller ,José,3rd June 2021,="007"',
      '2,"₹1,20,000",Rao,Ana,12/25/1998, 008 ',
      'Total,"1,50,000.50",,,,',
    ],
    'a title over semicolons, with commas in every row': [
      'Staff list',
      'Code;Name;Join date;Salary;Home;Room',
      '007;José Müller;2021-06-03;30,000.50;Adyar, Chennai;1',
      '008;Ana Rao;1998-12-25;120,000;Guindy, Chennai;2',
    ],
    'a space after each comma': [
      'Code, Name, Join date, Salary',
      '007, "José Müller", 2021-06-03, 30000.50',
      '008, Ana Rao, 1998-12-25, 120000',
    ],
    'a workbook with a cover sheet': workbook([
      { sheet: 'Cover', data: [['Prepared by the office']] },
      {
        sheet: 'Staff',
        data: [
          ['Staff list'],
          [],
          HEADINGS.split(','),
          ['007', 'José Müller', asDate('2021-06-03'), 30000.499999999996],
          [8, 'Ana Rao', asDate('1998-12-25'), 120000],
        ],
      },
    ]),
  }),
)('a file with %s reads as the clean one does', async (_, file) => {
  expect((await preview(await file)).body).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
});

test('where every date could be either, it asks', async () => {
  const file = [HEADINGS, '007,José Müller,03/06/2021,30000.50'];
  expect((await preview(file)).body.fields).toEqual({
    'Row 2, Join date': expect.stringMatching(/3 Jun 2021.*6 Mar 2021.*dateOrder=dmy/),
  });
  expect((await preview(file, { dateOrder: 'dmy' })).body.unchanged).toBe(1);
  expect((await preview(file, { dateOrder: 'mdy' })).body.rows[0].values).toEqual([
    { label: 'Join date', from: '3 Jun 2021', to: '6 Mar 2021' },
  ]);
});

test.each([
  ['1,A,2020-01-01,30k', 'Salary', 'not an amount'],
  ['1,A,2020-01-01,a\0b', 'Salary', '“a\ufffdb”'],
  ['1,A,2020-01-01,-5', 'Salary', 'Enter an amount'],
  ['1,A,2020-01-01,1000.505', 'Salary', '2 decimal places'],
  ['1,A,2020-01-01,', 'Salary', 'Required'],
  ['1,A,2020-01-01,30,000', 'Salary', 'more cells'],
  ['1,A,31/02/2020,5', 'Join date', 'not a date'],
  ['1,A,01/31/2020,5', 'Join date', 'unlike the other dates'],
  ['1.2E+15,A,2020-01-01,5', 'Code', 'rounded'],
  ['z9,A,2020-01-01,5', 'Code', 'Repeats row 4'],
  ['1,A\0,2020-01-01,5', 'Name', 'cannot be stored'],
])('%j is refused by its row and column', async (row, column, message) => {
  const { status, body } = await preview([
    'Staff',
    '',
    HEADINGS,
    'Z9,"B\nC",25/12/2020,5',
    '',
    row,
  ]);
  expect(status).toBe(422);
  expect(body.fields).toEqual({ [`Row 6, ${column}`]: expect.stringContaining(message) });
});

/** Sets the unpacked size in the archive's directory, which is quicker than packing that much. */
function withLargePart() {
  const archive = Buffer.from(zipSync({ 'a.xml': strToU8('<a/>') }, { level: 0 }));
  archive.writeUInt32LE(101 * 2 ** 20, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

async function withFarCell() {
  const parts = unzipSync(await workbook([['Code', 'Name']]));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = Buffer.from(parts[path]).toString().replace('r="B1"', 'r="XFD1"');
  return zipSync({ ...parts, [path]: strToU8(xml) });
}

test.each([
  ['is empty', 422, () => []],
  ['no rows', 422, () => [HEADINGS]],
  ['not closed', 422, () => [HEADINGS, '1,"A,2020-01-01,5']],
  ['cannot be read', 422, () => Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['cannot be read', 422, () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ['10 MB', 413, () => Buffer.alloc(11 * 2 ** 20, 'a')],
  ['100 MB unpacked', 413, withLargePart],
  ['100,000 rows', 413, () => [HEADINGS, ...Array(100_001).fill('1,A,,')]],
  ['250 columns', 413, withFarCell],
])('a file is refused with “%s”', async (message, status, make) => {
  expect(await preview(await make())).toMatchObject({
    status,
    body: { message: expect.stringContaining(message) },
  });
});

test.each([{ columns: '{' }, { columns: { constructor: 1 } }, { sheet: 'None' }])(
  'the option %j is refused',
  async options => {
    expect(Object.keys((await preview(CLEAN, options)).body.fields)).toEqual(Object.keys(options));
  },
);
