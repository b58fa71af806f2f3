import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { february, notificationsOf } from '../../../test/attendance';
import { newSchool, readingAt } from '../../../test/harness';

const DATE = '2027-02-01';

/** A teacher who checked in from 800 m away at that time, or not at all. */
async function teacherOutsideAt(time: string | null) {
  const school = await newSchool();
  const teacher = await school.hire();
  const head = await school.hire({ role: 'branch_admin', name: 'Daniel' });
  await school.advanceTo(time ? `${DATE} ${time}` : '2027-02-02');
  const record = time && (await teacher.checkIn(800));
  const ask = (fields = {}, user = teacher) =>
    user.try.post('/corrections', { date: DATE, reason: 'Exam duty', ...fields });
  const decide = ({ body }, verb, fields = {}, user: any = head) =>
    user.try.post(`/corrections/${body.id}/${verb}`, fields);
  const day = () => teacher.get(`/attendance/day?date=${DATE}`);
  return { school, teacher, head, record, ask, decide, day };
}

test.each([
  ['09:05', {}, {}, 'present'],
  ['09:40', {}, {}, 'late'],
  ['09:40', { checkInTime: '08:45' }, {}, 'present'],
  ['09:40', {}, { status: 'present' }, 'present'],
])(
  'outside at %s, asked with %o and approved with %o, is %s',
  async (time, asked, answer, status) => {
    const { record, ask, decide, day } = await teacherOutsideAt(time);
    await decide(await ask(asked), 'approve', answer);
    const { id, checkIn, inLat, distanceM } = record;
    expect((await day()).record).toMatchObject({
      status,
      corrected: true,
      id,
      checkIn,
      inLat,
      distanceM,
    });
  },
);

test('approvers hear of a request, see its evidence, and the teacher hears of the decision', async () => {
  const { school, teacher, head, record, ask, decide, day } = await teacherOutsideAt('09:40');
  const request = await ask();
  const { id } = request.body;
  expect(request.body).toMatchObject({
    attendanceId: record.id,
    state: 'pending',
    mayCancel: true,
    mayDecide: false,
  });
  expect(await notificationsOf(head, 'correction_requested')).toMatchObject([{ refId: id }]);
  expect(await head.get(`/corrections/${id}`)).toMatchObject({
    mayDecide: true,
    statusIfApproved: 'late',
    day: { record: { distanceM: 800 } },
  });

  school.setClock(`${DATE} 11:00`);
  expect((await decide(request, 'approve')).body).toMatchObject({
    state: 'approved',
    reviewerId: head.userId,
    comment: null,
  });
  expect(await notificationsOf(teacher, 'correction_decided')).toMatchObject([{ refId: id }]);
  for (const refId of [id, record.id]) {
    expect(await teacher.get(`/attendance/day-of/${refId}`)).toEqual({
      employeeId: teacher.id,
      date: DATE,
    });
  }
  expect((await day()).history.map(({ time, title }) => `${time} ${title}`)).toEqual([
    '09:40 Checked in outside the campus',
    '09:40 Correction requested',
    '11:00 Correction approved by Daniel',
  ]);
});

test('a position sent with the request must be on campus, and is timed by the server', async () => {
  const { school, ask, decide, day } = await teacherOutsideAt('08:55');
  school.setClock(`${DATE} 09:20`);
  expect((await ask({ reading: readingAt(201) })).body.fields).toHaveProperty('reading');
  expect((await ask({ reading: readingAt(50, { mocked: true }) })).body.code).toBe(
    'mocked_location',
  );
  expect((await ask({ reading: readingAt(50), date: '2027-01-29' })).status).toBe(422);

  const request = await ask({ reading: readingAt(50) });
  expect(request.body.reading).toEqual({ time: '09:20', distanceM: 50 });
  await decide(request, 'approve');
  expect((await day()).record).toMatchObject({
    status: 'late',
    checkInTime: '08:55',
    correctedInTime: '09:20',
  });
});

test('rejecting needs a comment and makes an outside day absent, which can be asked about again', async () => {
  const { ask, decide, day } = await teacherOutsideAt('09:00');
  const request = await ask();
  expect((await decide(request, 'reject', { comment: ' ' })).body.fields).toHaveProperty('comment');
  await decide(request, 'reject', { comment: 'No duty was assigned' });
  expect((await day()).record).toMatchObject({
    status: 'absent',
    corrected: false,
    distanceM: 800,
  });

  await decide(await ask(), 'approve');
  await decide(await ask(), 'reject', { comment: 'Already corrected' });
  expect((await day()).record.status).toBe('present');
});

test('an absent day is corrected with its times, and the close leaves it so', async () => {
  const { school, ask, decide, day } = await teacherOutsideAt(null);
  await decide(await ask({ checkInTime: '09:00', checkOutTime: '16:30' }), 'approve');
  await school.advanceTo('2027-02-03');
  expect((await day()).record).toMatchObject({ status: 'present', checkIn: null, minutes: 450 });
});

test('a day without a record can be corrected', async () => {
  const { school, teacher, ask, decide } = await teacherOutsideAt(null);
  const request = await ask({ date: '2027-02-02' });
  expect(request.body.attendanceId).toBeNull();
  expect((await decide(request, 'approve')).body.attendanceId).toEqual(expect.any(String));
  await school.advanceTo('2027-02-03');
  expect(await february(school, teacher)).toEqual({ 1: 'absent', 2: 'present' });
});

test.each([
  [{ date: '2027-02-02' }, 'date'],
  [{ date: '2025-12-31' }, 'date'],
  [{ reason: '' }, 'reason'],
  [{ checkInTime: '12:01' }, 'checkInTime'],
  [{ checkOutTime: '11:00' }, 'checkOutTime'],
  [{ checkInTime: '10:00', checkOutTime: '09:00' }, 'checkOutTime'],
])('at noon, %o is refused beside %s', async (fields, field) => {
  const { ask } = await teacherOutsideAt('12:00');
  expect(Object.keys((await ask(fields)).body.fields)).toEqual([field]);
});

test('a date has one pending request, which only its owner can withdraw', async () => {
  const { teacher, ask, decide } = await teacherOutsideAt('09:00');
  const id = randomUUID();
  const request = await ask({ id });
  expect((await ask({ id })).body).toEqual(request.body);
  expect((await ask()).status).toBe(409);

  expect((await decide(request, 'cancel')).status).toBe(403);
  expect((await decide(request, 'cancel', {}, teacher)).body.state).toBe('cancelled');
  expect((await decide(request, 'approve')).body.message).toBe(
    'This correction has been withdrawn.',
  );
  const again = await ask();
  expect((await teacher.get('/corrections?state=pending')).items).toEqual([again.body]);
});

test('of two approvers acting together one wins, and the other is told', async () => {
  const { school, teacher, ask, decide, day } = await teacherOutsideAt('09:00');
  const request = await ask();
  const replies = await Promise.all([
    decide(request, 'approve'),
    decide(request, 'reject', { comment: 'No' }, school.admin),
  ]);
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect([won.status, lost.status]).toEqual([200, 409]);
  expect(lost.body.message).toBe(
    `${won.body.reviewerName} has already ${won.body.state} this correction.`,
  );
  expect((await day()).state).toBe(won.body.state === 'approved' ? 'present' : 'absent');
  expect(await notificationsOf(teacher, 'correction_decided')).toHaveLength(1);
});

test('nobody decides their own correction, or sees one beyond their reach', async () => {
  const { school, teacher, head, ask, decide } = await teacherOutsideAt('09:00');
  const request = await ask({}, head);
  const otherHead = await school.hire({
    role: 'branch_admin',
    branchId: (await school.addBranch('North')).id,
  });
  const stranger = (await newSchool({ at: `${DATE} 09:00` })).admin;

  expect((await decide(request, 'approve')).status).toBe(403);
  for (const [user, status] of [
    [teacher, 403],
    [otherHead, 403],
    [stranger, 404],
  ] as const) {
    expect((await decide(request, 'approve', {}, user)).status).toBe(status);
    expect((await user.try.get(`/corrections/${request.body.id}`)).status).toBe(status);
    expect((await user.try.get(`/attendance/day-of/${request.body.id}`)).status).toBe(status);
    expect((await user.get('/corrections')).items).toEqual([]);
  }
  expect((await decide(request, 'approve', {}, school.admin)).status).toBe(200);
});
