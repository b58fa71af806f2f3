import { isEmployee, screen } from '../screen';

export const attendanceScreens = {
  Home: screen(() => import('../../screens/teacher/HomeScreen'), {
    path: 'home',
    allow: isEmployee,
    menu: { section: 'My work', label: 'Check-in', icon: 'location-outline' },
  }),
  MyAttendance: screen(() => import('../../screens/teacher/MyAttendanceScreen'), {
    path: 'attendance',
    allow: 'attendance.read',
    ofEmployee: { label: 'Attendance', icon: 'calendar-outline' },
  }),
  // An Admin who is not on the staff list reads others' attendance but has none of their own.
  AdminsOwnAttendance: screen(() => import('../../screens/teacher/MyAttendanceScreen'), {
    path: 'my-attendance',
    allow: profile => isEmployee(profile) && 'attendance.manage' in profile.can,
    menu: { section: 'My work', label: 'My attendance', icon: 'calendar-outline' },
  }),
  Board: screen(() => import('../../screens/admin/BoardScreen'), {
    path: 'today',
    allow: 'attendance.manage',
    menu: { section: 'School', label: 'Today’s board', icon: 'today-outline' },
  }),
  AttendanceRegister: screen(() => import('../../screens/admin/RegisterScreen'), {
    path: 'attendance-register',
    allow: 'attendance.manage',
    menu: { section: 'School', label: 'Attendance register', icon: 'apps-outline' },
  }),
  HeldDates: screen(() => import('../../screens/admin/HeldDatesScreen'), {
    path: 'held-absences',
    allow: 'attendance.manage',
  }),
  Corrections: screen(() => import('../../screens/shared/CorrectionsScreen'), {
    path: 'corrections',
    allow: 'attendance.read',
  }),
};
