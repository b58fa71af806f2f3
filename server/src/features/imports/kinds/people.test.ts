import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool, uniqueEmail } from '../../../../test/harness';
import { sendFile } from '../../../../test/imports';

let school;
let admin;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-10' });
  admin = school.admin;
});
const commit = async (file, options = {}, client = admin) =>
  (await sendFile(client, 'people', file, { commit: true, ...options })).body;
const staff = async () => (await admin.get('/people')).items;
const HEADINGS = 'Code,Name,Join date,Salary';

test('a preview writes nothing, a commit writes all, and the same file again changes nothing', async () => {
  const email = uniqueEmail();
  const file = [
    `${HEADINGS},E-mail,A/c No,IFSC`,
    `007,Ana Rao,2020-01-15,"30,000",${email.toUpperCase()},0012 3456 78,hdfc0001`,
    '008,Ben Das,2020-01-15,19000,N/A,-,',
  ];
  expect((await sendFile(admin, 'people', file)).body).toMatchObject({
    committed: false,
    added: 2,
    notes: ['1 person without an e-mail cannot sign in: Ben Das.'],
  });
  expect(await staff()).toEqual([]);

  const twice = await Promise.all([commit(file), commit(file)]);
  expect(twice.map(({ added, unchanged }) => [added, unchanged]).sort()).toEqual([
    [0, 2],
    [2, 0],
  ]);
  expect(await staff()).toMatchObject([
    { code: '007', email, role: 'teacher', grossMonthly: '30000.00', checkInRequired: true },
    { code: '008', email: null, branchId: school.branch.id, checkInRequired: false },
  ]);
  expect(String(await admin.get('/exports/people'))).toContain('0012345678,HDFC0001,,Ana Rao');
});

test('one bad row keeps every row out', async () => {
  const taken = await (await newSchool({ at: '2027-02-10' })).enter();
  const { fields } = await commit([
    `${HEADINGS},Email,Branch,Exit date,Status`,
    '1,Ana,2020-01-15,100,,main campus,,',
    `2,Ben,2020-01-15,100,${taken.email},,,`,
    '3,Cy,2020-01-15,100,,South,,',
    '4,Di,2020-01-15,100,,,2019-01-01,',
    '5,Ed,2020-01-15,100,,,,Left',
  ]);
  expect(Object.keys(fields)).toEqual([
    'Row 3, Email',
    'Row 4, Branch',
    'Row 5, Exit date',
    'Row 6, Status',
  ]);
  expect(await staff()).toEqual([]);
});

test('columns can be chosen, and one value given for those that the file lacks', async () => {
  const north = await school.addBranch('North');
  const file = ['Ref,Name,Basic', 'A1,Ana Rao,500'];
  const { problems } = (await sendFile(admin, 'people', file, { review: true })).body;
  expect(problems.map(({ row, field }) => row ?? field)).toEqual([
    'code',
    'grossMonthly',
    'joinDate',
    'branchId',
  ]);
  await commit(file, {
    columns: { code: 0, grossMonthly: 2 },
    values: { joinDate: '2026-06-01', branchId: 'North' },
  });
  expect(await staff()).toMatchObject([
    { code: 'A1', grossMonthly: '500.00', joinDate: '2026-06-01', branchId: north.id },
  ]);
});

describe('someone already on the list', () => {
  test('changes only by the cells that are filled', async () => {
    const north = await school.addBranch('North');
    const { email } = await school.enter({ code: 'ab1' });
    await school.enter({ code: 'ab2', email: null });
    const file = ['Code,Department,Campus,Email', 'AB1,,North,', `AB2,Arts,,${uniqueEmail()}`];
    expect(await commit(file)).toMatchObject({ changed: 2 });
    expect(await staff()).toMatchObject([
      { code: 'ab1', email, department: 'Science', branchId: north.id },
      { department: 'Arts', branchId: school.branch.id, checkInRequired: true },
    ]);
  });

  test('keeps the leading zeros that a spreadsheet has dropped', async () => {
    await commit([`${HEADINGS},Account,Sort code`, '007,Ana,2020-01-15,100,00123456,04-00-04']);
    expect(await commit(['Code,Name,Account,Sort code', '7,Ana,123456,40004'])).toMatchObject({
      unchanged: 1,
    });
  });

  test('gets a changed salary only from a date', async () => {
    const { id } = await school.enter({ code: 'A1' });
    const file = ['Code,Salary', 'A1,36000'];
    expect((await commit(file)).message).toContain('salaryFrom');
    expect(await commit(file, { salaryFrom: '2027-02-15' })).toMatchObject({ changed: 1 });
    expect(await commit(file)).toMatchObject({ unchanged: 1 });
    expect((await admin.get(`/people/${id}`)).grossMonthly).toBe('30000.00');
    school.setClock('2027-02-15');
    expect((await admin.get(`/people/${id}`)).grossMonthly).toBe('36000.00');
  });

  test('leaves on an exit date, whatever the status says', async () => {
    await school.enter({ code: 'A1' });
    const file = ['Code,Exit date,Status', 'A1,2027-01-31,Active'];
    await commit(file);
    expect(await commit(file)).toMatchObject({ unchanged: 1 });
    expect(await staff()).toMatchObject([{ status: 'inactive' }]);
  });
});

describe('access', () => {
  test('the first Admin joins the list through their e-mail and stays an Admin', async () => {
    const file = [`${HEADINGS},Email,Role`, `1,Asha,2020-01-15,100,${admin.email},Teacher`];
    await commit(file);
    expect(await commit(file)).toMatchObject({ unchanged: 1 });
    expect(await admin.get('/me')).toMatchObject({ role: 'admin', employeeId: expect.any(String) });
  });

  test('a Branch Admin has the limits of the forms', async () => {
    const head = await school.hire({ code: 'HEAD', role: 'branch_admin' });
    await school.enter({ code: 'N1', branchId: (await school.addBranch('North')).id });
    const file = [
      `${HEADINGS},Branch,Role,Account number`,
      'HEAD,,,99000,,,12345678',
      'N1,,,1,,,',
      '3,Cy,2020-01-15,100,North,,',
      '4,Di,2020-01-15,100,,Admin,',
    ];
    expect((await commit(file, { salaryFrom: '2027-02-01' }, head)).fields).toEqual({
      'Row 2, Salary': expect.stringContaining('your own salary'),
      'Row 2, Account number': expect.stringContaining('your own bank details'),
      'Row 3, Code': expect.stringContaining('another branch'),
      'Row 4, Branch': expect.stringContaining('Use one of: Main Campus.'),
      'Row 5, Role': expect.stringContaining('Only an Admin'),
    });
    expect(String(await head.get('/exports/people'))).not.toContain('North');
  });

  test('a teacher can neither import nor export', async () => {
    const teacher = await school.hire();
    expect((await sendFile(teacher, 'people', [HEADINGS])).status).toBe(403);
    expect((await teacher.try.get('/exports/people')).status).toBe(403);
  });
});

test.each([
  ['csv', 'INR', '30000.50'],
  ['xlsx', 'INR', '30000.50'],
  ['csv', 'KWD', '900.125'],
  ['csv', 'JPY', '300000'],
])('an export as %s in %s imports with no change', async (format, currency, grossMonthly) => {
  const { enter, admin: owner } = await newSchool({ currency });
  const names = ['=1+1', "O'Brien, Jr.", 'கவிதா', "'=x", 'A "B"; C', 'Two  spaces', '-', 'Total'];
  for (const [index, name] of names.entries()) {
    await enter({ name, grossMonthly, code: `00${index}`, department: index % 2 ? '' : '+Arts' });
  }
  await enter({ grossMonthly, email: null, exitDate: '2026-12-31' });
  await enter({ grossMonthly, role: 'branch_admin', checkInRequired: false });
  const file = await owner.get(`/exports/people?format=${format}`);
  expect(await commit(file, {}, owner)).toMatchObject({ added: 0, changed: 0, unchanged: 10 });
});
