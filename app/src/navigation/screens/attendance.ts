import { isEmployee, screen } from '../screen';

export const attendanceScreens = {
  Home: screen(() => import('../../screens/teacher/HomeScreen'), {
    path: 'home',
    allow: isEmployee,
    menu: { section: 'My work', label: 'Check-in', icon: 'location-outline' },
  }),
  Board: screen(() => import('../../screens/admin/BoardScreen'), {
    path: 'today',
    allow: 'attendance.manage',
    menu: { section: 'School', label: 'Today’s board', icon: 'today-outline' },
  }),
  MyAttendance: screen(() => import('../../screens/teacher/MyAttendanceScreen'), {
    path: 'attendance',
    allow: 'attendance.read',
  }),
};
