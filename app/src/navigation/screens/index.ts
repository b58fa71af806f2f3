import type { ScreenEntry } from '../screen';
import { accountScreens } from './account';
import { approvalScreens } from './approvals';
import { attendanceScreens } from './attendance';
import { calendarScreens } from './calendar';
import { evaluationScreens } from './evaluations';
import { importScreens } from './imports';
import { leaveScreens } from './leave';
import { noticeScreens } from './notices';
import { payrollScreens } from './payroll';
import { paySetupScreens } from './paySetup';
import { payslipScreens } from './payslips';
import { peopleScreens } from './people';
import { recruitmentScreens } from './recruitment';
import { studentScreens } from './students';

/** Every screen of a signed-in user, in the order of the menus. */
export const screens = {
  ...peopleScreens,
  ...approvalScreens,
  ...attendanceScreens,
  ...calendarScreens,
  ...leaveScreens,
  ...payrollScreens,
  ...payslipScreens,
  ...paySetupScreens,
  ...evaluationScreens,
  ...studentScreens,
  ...recruitmentScreens,
  ...noticeScreens,
  ...importScreens,
  ...accountScreens,
};

export type ScreenName = keyof typeof screens;
type ParamsIn<Entry> = Entry extends ScreenEntry<infer Params> ? Params : never;
export type ParamsOf<Name extends ScreenName> = ParamsIn<(typeof screens)[Name]>;

export const SCREEN_NAMES = Object.keys(screens) as ScreenName[];
