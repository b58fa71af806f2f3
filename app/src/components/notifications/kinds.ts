import type { NotificationKind } from '@school-hr/core/contract/notificationKinds';
import type { Notification } from '@school-hr/core/contract/notifications';
import { go } from '../../navigation/go';
import { visit } from '../../navigation/visit';
import { markRead } from '../../services/notifications';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

interface KindLook {
  title: string;
  icon: IconName;
  tone: Tone;
  open(refId: string): void;
}

type Subject = Omit<KindLook, 'title'>;

const LEAVE: Subject = { icon: 'airplane', tone: 'blue', open: id => go('LeaveRequest', { id }) };
const DAY: Subject = {
  icon: 'calendar',
  tone: 'blue',
  open: refId => go('MyAttendance', { refId }),
};
const PAYSLIP: Subject = { icon: 'wallet', tone: 'emerald', open: id => go('Payslip', { id }) };
const NOTICE: Subject = { icon: 'megaphone', tone: 'orange', open: id => go('Notices', { id }) };
const EVALUATION: Subject = { icon: 'ribbon', tone: 'blue', open: id => go('Evaluation', { id }) };

const KINDS: Record<NotificationKind, KindLook> = {
  leave_requested: {
    ...LEAVE,
    title: 'New leave request',
    tone: 'amber',
    open: id => go('Approvals', { kind: 'leave', id }),
  },
  leave_decided: { ...LEAVE, title: 'Your leave request' },
  leave_changed: { ...LEAVE, title: 'Your leave changed' },
  correction_requested: {
    ...DAY,
    title: 'New correction request',
    tone: 'amber',
    open: id => go('Approvals', { kind: 'correction', id }),
  },
  correction_decided: { ...DAY, title: 'Your correction request' },
  marked_absent: { ...DAY, title: 'No check-in', tone: 'red' },
  attendance_changed: { ...DAY, title: 'Your attendance changed' },
  payslip_published: { ...PAYSLIP, title: 'New payslip' },
  notice_posted: { ...NOTICE, title: 'New notice' },
  evaluation_due: {
    ...EVALUATION,
    title: 'Evaluations to score',
    tone: 'amber',
    open: cycleId => go('ScoringList', { cycleId }),
  },
  evaluation_returned: { ...EVALUATION, title: 'Evaluation returned', tone: 'amber' },
  evaluation_released: { ...EVALUATION, title: 'Evaluation released' },
  evaluation_amended: { ...EVALUATION, title: 'Evaluation amended' },
  evaluation_answered: { ...EVALUATION, title: 'Reply to an evaluation' },
};

/** For several at once, and for a kind that is newer than this copy of the app. */
export const ANY_KIND: KindLook = {
  title: 'Notification',
  icon: 'notifications',
  tone: 'blue',
  open: () => visit('Notifications'),
};

export function lookOf({ kind }: Notification): KindLook {
  return KINDS[kind] ?? ANY_KIND;
}

export function openNotification(notification: Notification): void {
  lookOf(notification).open(notification.refId);
  if (!notification.read) {
    // Offline it stays unread, which is no reason to keep the user from the record.
    markRead({ id: notification.id }).catch(() => undefined);
  }
}
