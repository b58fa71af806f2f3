import { beforeEach, expect, test } from 'vitest';
import { newSchool } from '../../../../test/harness';
import { sendFile } from '../../../../test/imports';

let school;
beforeEach(async () => {
  school = await newSchool();
});
const commit = async (file, options = {}, client = school.admin) =>
  (await sendFile(client, 'holidays', file, { commit: true, ...options })).body;
const holidays = async () =>
  (await school.admin.get('/holidays')).items.map(({ name, start, end }) => [name, start, end]);

const event = (name, ...lines) => [
  'BEGIN:VEVENT',
  `UID:${name}`,
  `SUMMARY:${name}`,
  ...lines,
  'END:VEVENT',
];
const allDay = (name, start, end, ...lines) =>
  event(name, `DTSTART;VALUE=DATE:${start}`, `DTEND;VALUE=DATE:${end}`, ...lines);
const calendar = (...events) => ['BEGIN:VCALENDAR', ...events.flat(), 'END:VCALENDAR'];

const FILE = calendar(
  allDay('Founders’ Day', '20260310', '20260311'),
  allDay('May Day', '20100501', '20100502', 'RRULE:FREQ=YEARLY'),
  allDay('State Day', '20270501', '20270502'),
  allDay('Mother’s Day', '20270509', '20270510', 'DESCRIPTION:Not a public holiday.'),
  allDay('Summer break', '20270517', '20270529'),
  allDay('Fair', '20270601', '20270602', 'STATUS:CANCELLED'),
  event('Christmas', 'DTSTART:20271224T183000Z', 'DTEND:20271225T183000Z'),
);

test('a calendar gives this year’s days off, with exclusive ends and one entry for a date', async () => {
  expect(await commit(FILE)).toMatchObject({ sheet: '2027', added: 3, skipped: 1 });
  expect(await holidays()).toEqual([
    ['May Day / State Day', '2027-05-01', '2027-05-01'],
    ['Summer break', '2027-05-17', '2027-05-28'],
    ['Christmas', '2027-12-25', '2027-12-25'],
  ]);
  expect(await commit(FILE)).toMatchObject({ added: 0, unchanged: 4 });
});

test('only the ticked events of the chosen year are taken', async () => {
  await commit(FILE, { sheet: '2026', ticked: [1] });
  expect(await holidays()).toEqual([['Founders’ Day', '2026-03-10', '2026-03-10']]);
});

test('a rule that gives no date is refused', async () => {
  const file = calendar(
    allDay('Never', '20270101', '20270102', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
  );
  expect((await commit(file)).message).toContain('“Never” repeats');
});

test('a table’s last day is included, and a Branch Admin’s holidays stay in their branch', async () => {
  const head = await school.hire({ role: 'branch_admin' });
  expect(
    (await commit(['Occasion,From,To', 'Holi,23 Mar 2027,22 Mar 2027'], {}, head)).fields,
  ).toHaveProperty('Row 2, To');
  await commit(['Occasion,From,To', 'Holi,22 Mar 2027,23 Mar 2027'], {}, head);
  expect((await head.get('/holidays')).items).toMatchObject([
    { end: '2027-03-23', kind: 'holiday', branchId: school.branch.id },
  ]);
});
