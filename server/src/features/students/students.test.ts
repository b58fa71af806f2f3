import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { datesBetween } from '@school-hr/core/rules/dates';
import { newSchool, server, uniqueEmail } from '../../../test/harness';

let school;
let admin;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-25 10:00' });
  admin = school.admin;
});
const enrol = (rollNo, fields = {}) =>
  admin.post('/students', {
    name: `Student ${rollNo}`,
    rollNo,
    className: '7 A',
    branchId: school.branch.id,
    ...fields,
  });
const listed = async (path, field, client = admin) =>
  (await client.get(path)).items.map(item => item[field]);
const mark = (client, student, fields = {}) =>
  client.try.post(`/classes/${student.classId}/attendance`, {
    date: '2027-02-25',
    marks: [{ studentId: student.id, present: student.present ?? true }],
    ...fields,
  });

describe('students', () => {
  test('a roll number is unique within a branch’s class, however the class is spelled', async () => {
    await enrol('a1');
    await expect(enrol('A1', { className: '7  a' })).rejects.toThrow(/409.*"rollNo"/);
    await enrol('a1', { className: '7 B' });
    await enrol('a1', { branchId: (await school.addBranch('North')).id });
    expect(await listed('/students', 'rollNo')).toHaveLength(3);
  });

  test('the same id twice adds one student', async () => {
    const id = randomUUID();
    await Promise.all([enrol('1', { id }), enrol('1', { id })]);
    expect(await listed('/students', 'id')).toEqual([id]);
  });

  test('are searched by name, and classes and roll numbers are in counting order', async () => {
    const { classId } = await enrol('10', { name: 'Álvaro' });
    await enrol('9');
    await enrol('1', { className: '10 A' });
    const { items, nextCursor } = await admin.get(`/students?classId=${classId}&limit=1`);
    expect(items[0].rollNo).toBe('9');
    expect(await listed(`/students?classId=${classId}&cursor=${nextCursor}`, 'rollNo')).toEqual([
      '10',
    ]);
    expect(await listed('/students?q=alv', 'name')).toEqual(['Álvaro']);
    expect(await listed('/classes', 'name')).toEqual(['7 A', '10 A']);
  });

  test('an e-mail gives a sign-in, which ends when the e-mail changes', async () => {
    const { id } = await enrol('1');
    const { email } = await admin.patch(`/students/${id}`, { email: uniqueEmail() });
    const student = server.clientFor(email);
    await admin.patch(`/students/${id}`, { name: 'Ira' });
    expect(await student.get('/me')).toMatchObject({ role: 'student', name: 'Ira' });
    await admin.patch(`/students/${id}`, { email: uniqueEmail() });
    expect((await student.try.get('/me')).status).toBe(401);
    expect(await admin.patch(`/students/${id}`, { email: null })).toMatchObject({ userId: null });
    await expect(enrol('2', { email: admin.email })).rejects.toThrow(/409.*"email"/);
  });

  test('removing archives one who has attendance, and frees their roll number and e-mail', async () => {
    const [marked, unmarked] = [await enrol('1', { email: uniqueEmail() }), await enrol('2')];
    await mark(admin, marked);
    expect(await admin.delete(`/students/${marked.id}`)).toEqual({ archived: true });
    expect(await admin.delete(`/students/${unmarked.id}`)).toEqual({ archived: false });
    expect(await listed('/classes', 'name')).toEqual([]);
    await enrol('1', { email: marked.email });
  });

  test('a Branch Admin reaches only their branch, and another institution nothing', async () => {
    const head = await school.hire({ role: 'branch_admin' });
    const north = await school.addBranch('North');
    const [own, other] = [await enrol('1'), await enrol('2', { branchId: north.id })];
    expect(await listed('/students', 'id', head)).toEqual([own.id]);
    expect((await head.try.delete(`/students/${other.id}`)).status).toBe(403);
    expect((await head.try.patch(`/students/${own.id}`, { branchId: north.id })).status).toBe(403);
    expect((await mark(head, { ...other, classId: own.classId })).status).toBe(403);
    expect((await (await newSchool()).admin.try.get(`/students/${own.id}`)).status).toBe(404);
  });
});

describe('class attendance', () => {
  let student;
  let teacher;
  let colleague;
  beforeEach(async () => {
    student = await enrol('1', { email: uniqueEmail() });
    teacher = await school.hire();
    colleague = await school.hire({ name: 'Omar Khan' });
    await admin.patch(`/classes/${student.classId}`, { teacherIds: [teacher.id, colleague.id] });
  });

  test('a teacher marks only their own classes, and no future date', async () => {
    const other = await enrol('1', { className: '8 A' });
    expect(await listed('/classes', 'name', teacher)).toEqual(['7 A']);
    expect((await mark(teacher, other)).status).toBe(403);
    expect((await mark(teacher, { ...other, classId: student.classId })).status).toBe(409);
    expect((await mark(teacher, student, { date: '2027-02-26' })).status).toBe(422);
    expect((await mark(teacher, student)).body.students).toMatchObject([{ present: true }]);
    expect(await listed('/classes', 'markedToday', teacher)).toEqual([true]);
  });

  test('a save that has not seen a colleague’s is refused until it has', async () => {
    const theirs = await mark(colleague, { ...student, present: false });
    expect(await mark(teacher, student)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('Omar Khan') },
    });
    const mine = await mark(teacher, student, { basedOn: theirs.body.saved.revision });
    expect(mine.body.students).toMatchObject([{ present: true }]);
  });

  test('a save that agrees with a colleague’s, or is sent twice, is no conflict', async () => {
    const id = randomUUID();
    const first = await mark(colleague, student, { id });
    expect((await mark(colleague, student, { id })).body).toEqual(first.body);
    expect((await mark(teacher, student)).body).toEqual(first.body);
  });

  test('18 of 20 marked days is 90%, and a student sees nobody else’s', async () => {
    for (const [index, date] of datesBetween('2027-01-22', '2027-02-10').entries()) {
      await mark(teacher, { ...student, present: index > 1 }, { date });
    }
    const own = server.clientFor(student.email);
    expect(await own.get('/student-attendance?month=2027-01')).toMatchObject({
      month: { present: 8, marked: 10, percent: 80 },
      overall: { present: 18, marked: 20, percent: 90 },
    });
    expect((await own.get('/student-attendance?month=2026-12')).month.percent).toBeNull();
    const { id } = await enrol('2');
    expect((await own.try.get(`/student-attendance?month=2027-02&studentId=${id}`)).status).toBe(
      403,
    );
    expect((await own.try.get('/classes')).status).toBe(403);
  });
});
