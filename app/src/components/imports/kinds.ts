import type { ImportKind } from '@school-hr/core/contract/imports';
import { go } from '../../navigation/go';

interface KindLook {
  label: string;
  title: string;
  needs: string;
  /** Opens the screen that shows the result. */
  result: { label: string; onPress(): void };
}

export const KIND_LOOKS: Record<ImportKind, KindLook> = {
  people: {
    label: 'Staff',
    title: 'Import staff',
    needs:
      'A row for each person, with their code, name, join date and monthly gross salary. Department, e-mail and bank details are read if they are there.',
    result: { label: 'Open People', onPress: () => go('People', {}) },
  },
  'leave-balances': {
    label: 'Leave balances',
    title: 'Import leave balances',
    needs:
      'A row for each employee, with the days that they have left of each leave type. A figure sets the balance; it does not add to it.',
    result: { label: 'Open leave balances', onPress: () => go('LeaveBalances', {}) },
  },
  'year-to-date': {
    label: 'Year-to-date pay',
    title: 'Import year-to-date pay',
    needs:
      'A row for each employee, with what your earlier system paid them this financial year. Payslips carry these totals on; nothing is paid again.',
    result: { label: 'Open Payroll', onPress: () => go('Payroll', {}) },
  },
  students: {
    label: 'Students',
    title: 'Import students',
    needs:
      'A row for each student, with their name, roll number and class. Those with an e-mail can sign in.',
    result: { label: 'Open Students', onPress: () => go('Students', {}) },
  },
  holidays: {
    label: 'Holidays',
    title: 'Import holidays',
    needs:
      'An .ics calendar, or a row for each holiday with its name and date. You tick the days that the school has off.',
    result: { label: 'Open Holidays', onPress: () => go('Holidays', {}) },
  },
};
