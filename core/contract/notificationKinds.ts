/** Each kind, with the record that its `refId` names. */
export const NOTIFICATION_KINDS = [
  'leave_requested', // the leave request; to its approvers
  'leave_decided', // the leave request; to the applicant
  'leave_changed', // the leave request, after a holiday or an admin changed it
  'correction_requested', // the correction; to its approvers
  'correction_decided', // the correction; to the applicant
  'marked_absent', // the attendance record
  'attendance_changed', // the attendance record, after an admin changed it
  'payslip_published', // the payslip
  'notice_posted', // the notice
  'evaluation_due', // the cycle; to an evaluator
  'evaluation_returned', // the evaluation; to its evaluator
  'evaluation_released', // the evaluation; to the employee
  'evaluation_amended', // the evaluation; to the employee, after a released result changed
  'evaluation_answered', // the evaluation; to admins, when the employee replies
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
