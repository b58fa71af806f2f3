import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { ScreenName } from '../app/src/navigation/screens';
import { sql } from '../server/src/db/sql';
import { CAST } from '../server/src/demo/cast';
import { startServer, type TestServer } from '../server/test/server';
import { expectAccessible } from './support/axe';
import { test } from './support/demo';
import { choose, expect, fill, PHONE, press, WIDE } from './support/fixtures';

// To Node, the app's package is CommonJS.
const require = createRequire(import.meta.url);
const { mayOpen } = require('../app/src/navigation/screen');
const { SCREEN_NAMES, screens } = require('../app/src/navigation/screens');

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

const DEAD_ENDS = /^(Access denied|Not found|This did not load|This screen did not open)$/;

/** The demo teacher's records, which every role that may open their screens may also read. */
async function sampleParams(demo: TestServer, isOwn: boolean) {
  const [ids] = await demo.db.all<Record<string, string>>(sql`
    select e.id as employee_id, payslip.*, request.*, result.*, task.*, pupil.*,
      (select id from vacancies where branch_id = pupil.branch_id limit 1) as vacancy
    from employees e join users u on u.id = e.user_id
    left join lateral (select id as payslip, run_id from payslips
      where employee_id = e.id order by month limit 1) payslip on true
    left join lateral (select id as request, type_id from leave_requests
      where employee_id = e.id limit 1) request on true
    left join lateral (select scored.id as evaluation, cycle_id as released_cycle
      from evaluations scored join evaluation_results using (cycle_id, employee_id)
      where employee_id = e.id and not is_self limit 1) result on true
    left join lateral (select cycle_id, employee_id as colleague from evaluations
      where evaluator_id = u.id and not submitted limit 1) task on true
    left join lateral (select id as student_id, class_id, branch_id
      from students join class_teachers using (class_id)
      where employee_id = e.id limit 1) pupil on true
    where u.email = ${CAST.teacher.email}`);
  const { employeeId, cycleId, studentId } = ids;
  return {
    Person: { id: employeeId },
    Branch: { id: ids.branchId },
    Schedule: { employeeId },
    LeaveRequest: { id: ids.request },
    LeaveLedger: { typeId: ids.typeId },
    EmployeeLeave: { employeeId },
    PayrollRun: { id: ids.runId },
    Payslip: { id: ids.payslip },
    PayslipPrint: { id: ids.payslip },
    EmployeePay: { employeeId },
    EmployeeEvaluations: { employeeId },
    Cycle: { id: ids.releasedCycle },
    CyclePeople: { id: cycleId },
    ScoringList: { cycleId },
    Score: { cycleId, employeeId: ids.colleague },
    Evaluation: { id: ids.evaluation },
    EvaluationPrint: { id: ids.evaluation },
    RollCall: { classId: ids.classId },
    StudentAttendance: isOwn ? {} : { studentId },
    Vacancy: { id: ids.vacancy },
  } as Partial<Record<ScreenName, Record<string, string>>>;
}

function addressOf(name: ScreenName, params: Record<string, string> = {}) {
  const query = new URLSearchParams(params);
  const path = screens[name].path.replace(/:(\w+)/g, (_, part) => {
    expect(params[part], `${name} needs a sample ${part}`).toBeTruthy();
    query.delete(part);
    return params[part];
  });
  return `/${path}?${query}`;
}

async function followSystemTheme(page: Page) {
  await page.goto('/more');
  await choose(page, 'System');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('system');
}

/** Checks what is open at both widths and in both themes. */
async function checkEveryWay(page: Page, what: string) {
  for (const { viewport } of [PHONE, WIDE]) {
    await page.setViewportSize(viewport);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate('new Promise(drawn => requestAnimationFrame(() => setTimeout(drawn)))');
      await expectAccessible(page, `${what}, ${viewport.width} wide, ${colorScheme}`);
    }
  }
}

for (const { role, email } of Object.values(CAST)) {
  test(`every screen open to the role ${role} passes axe`, async ({ demo, enter }) => {
    const profile = await demo.clientFor(email).get('/me');
    const samples = await sampleParams(demo, role === 'student');
    const page = await enter(role);
    await followSystemTheme(page);
    for (const name of SCREEN_NAMES.filter(each => mayOpen(screens[each], profile))) {
      await page.goto(addressOf(name, samples[name]));
      await checkEveryWay(page, name);
      expect.soft(await page.getByText(DEAD_ENDS).allTextContents(), name).toEqual([]);
    }
  });
}

test('no screen is left out for want of a role that may open it', async ({ demo }) => {
  const profiles = await Promise.all(
    Object.values(CAST).map(({ email }) => demo.clientFor(email).get('/me')),
  );
  const isVisited = (name: ScreenName) => profiles.some(one => mayOpen(screens[name], one));
  expect(SCREEN_NAMES.filter(name => !isVisited(name))).toEqual([]);
});

test('sheets, dialogs and menus pass axe', async ({ enter }) => {
  const page = await enter('branch_admin');
  await followSystemTheme(page);
  for (const [address, ...buttons] of [
    ['/dashboard', 'Account menu'],
    ['/people', 'Add employee'],
    ['/leave', /^Apply/],
    ['/holidays', 'Add', 'Save'],
  ] as const) {
    await page.goto(address);
    for (const name of buttons) {
      await press(page, name);
    }
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkEveryWay(page, `${address} after ${buttons.join(', ')}`);
  }
  await fill(page, { Name: 'Founders’ Day' });
  await press(page, 'Cancel');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await checkEveryWay(page, 'A dialog over a sheet');
});

test('the sign-in and set-up screens pass axe', async ({ enter }) => {
  const page = await enter(null);
  await press(page, 'Send code');
  await checkEveryWay(page, 'E-mail, with an error');
  await fill(page, { 'E-mail': CAST.teacher.email });
  await press(page, 'Send code');
  await page.getByLabel('Sign-in code').waitFor();
  await checkEveryWay(page, 'Code');

  const empty = await startServer();
  try {
    await page.goto(`${empty.url}/setup#key`);
    await page.getByLabel('Time zone').waitFor();
    await checkEveryWay(page, 'Set-up');
    await page.goto('about:blank');
  } finally {
    await empty.stop();
  }
});
