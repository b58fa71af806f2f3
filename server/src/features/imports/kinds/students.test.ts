import { beforeEach, expect, test } from 'vitest';
import { newSchool, uniqueEmail } from '../../../../test/harness';
import { sendFile } from '../../../../test/imports';

let admin;
beforeEach(async () => {
  ({ admin } = await newSchool());
});
const commit = async file => (await sendFile(admin, 'students', file, { commit: true })).body;
const seats = async () =>
  (await admin.get('/students')).items.map(({ name, className, rollNo }) => [
    name,
    className,
    rollNo,
  ]);

test('names and classes are put together from their parts', async () => {
  const file = [
    'First Name,Last Name,Student Number,Grade,Section',
    'Ira,Das,007,9,B',
    'Om,,8,10,',
  ];
  expect(await commit(file)).toMatchObject({ added: 2 });
  expect(await commit(file)).toMatchObject({ added: 0, unchanged: 2 });
  expect(await commit(file.map(line => line.replace('007', '7')))).toMatchObject({ added: 0 });
  await commit(file);
  expect(await seats()).toEqual([
    ['Ira Das', '9 B', '007'],
    ['Om', '10', '8'],
  ]);
});

test('students with e-mails can swap seats, but cannot take one that is held', async () => {
  const [ira, om] = [uniqueEmail(), uniqueEmail()];
  const headings = 'Name,Roll no,Class,Email';
  await commit([headings, `Ira,1,7 A,${ira}`, `Om,2,7 A,${om}`, 'Zoe,3,7 A,']);
  expect(await commit([headings, `Ira,2,7 a,${ira}`, `Om,1,7 A,${om}`])).toMatchObject({
    changed: 2,
  });
  expect((await commit([headings, `Ira,3,7 A,${ira}`, `Al,4,7 A,${admin.email}`])).fields).toEqual({
    'Row 2, Roll no': 'Zoe has that roll number in 7 A.',
    'Row 3, Email': 'Someone else already has that e-mail address.',
  });
});

test('another child in a seat does not inherit the record of the one who holds it', async () => {
  await commit(['Name,Roll no,Class', 'Ira Das,1,7 A']);
  expect((await commit(['Name,Roll no,Class', 'Om Das,1,7 A'])).fields).toEqual({
    'Row 2, Roll no': 'Ira Das has that roll number in 7 A.',
  });
});

test.each(['csv', 'xlsx'])('an export as %s imports with no change', async format => {
  await commit(['Name,Roll no,Class', '=1+1,007,1-2', `"O'Brien, Jr.",7,1-2`, 'கவிதா,1,+2']);
  const file = await admin.get(`/exports/students?format=${format}`);
  expect(await commit(file)).toMatchObject({ added: 0, changed: 0, unchanged: 3 });
});
