// Each table holds only the names that do not read well when split into words.

const ACTIONS = {
  'attendance.checked_in': 'Checked in',
  'attendance.checked_out': 'Checked out',
  'bank_transfer.downloaded': 'Bank file downloaded',
  'class.marked': 'Class attendance marked',
  'cycle.reminded': 'Evaluators reminded',
  'pay_settings.edited': 'Pay set-up edited',
  'payroll_run.open_items_paid': 'Open items paid for now',
  'posting.changed': 'Schedule or branch changed',
  'salary.withdrawn': 'Salary revision withdrawn',
  'service_break.recorded': 'Break in service recorded',
};

const KINDS = {
  bank_transfer: 'Bank file',
  check_in: 'Check-in',
  file: 'Import or export',
  pay_settings: 'Pay set-up',
  posting: 'Schedule or branch',
  service_break: 'Break in service',
};

const FIELDS = {
  activeUntil: 'Can sign in until',
  adminEmail: 'Admin’s e-mail',
  adminName: 'Admin',
  body: 'Message',
  branchName: 'Branch',
  carryOverCap: 'Most days carried over',
  checkInRequired: 'Must check in',
  checkInTime: 'Check-in',
  checkOutTime: 'Check-out',
  className: 'Class',
  closes: 'Closing date',
  distanceM: 'Distance (m)',
  email: 'E-mail',
  formula: 'Worked out as',
  graceMin: 'Grace (minutes)',
  grossMonthly: 'Monthly salary',
  lat: 'Latitude',
  levels: 'What 1 to 5 mean',
  lng: 'Longitude',
  lopDeduction: 'Leave without pay',
  net: 'Net pay',
  radiusM: 'Radius (m)',
  released: 'Results released',
  reminded: 'People reminded',
  resumeUrl: 'Résumé link',
  rollNo: 'Roll number',
  selfReview: 'Self-review',
  split: 'Salary split',
  throughMonth: 'Up to',
  timezone: 'Time zone',
  weekdayOffs: 'Each month',
};

const CHOICES = {
  all: 'Everyone',
  employer: 'Employer pays',
  makeup: 'Make-up day',
  outside: 'Outside campus',
  'leave-balances': 'Leave balances',
  'year-to-date': 'Year-to-date pay',
};

const WORDS = new Map(Object.entries({ ...ACTIONS, ...KINDS, ...FIELDS, ...CHOICES }));

/** "Branch" from `branchId`, "Pay rule added" from `pay_rule.added`. */
export function inWords(name: string): string {
  const words = name
    .replace(/^cycle(?![A-Z])/, 'evaluation cycle')
    .replace(/Id(s?)$/, '$1')
    .replace(/[._]|(?=[A-Z])/g, ' ')
    .toLowerCase();
  return WORDS.get(name) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
