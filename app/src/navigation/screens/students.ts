import { screen } from '../screen';

export const studentScreens = {
  StudentHome: screen(() => import('../../screens/student/StudentHomeScreen'), {
    path: 'student',
    allow: 'studentAttendance.read',
  }),
  StudentAttendance: screen(() => import('../../screens/student/StudentAttendanceScreen'), {
    path: 'student/attendance',
    allow: 'studentAttendance.read',
  }),
};
