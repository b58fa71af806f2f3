import type { Profile } from '@school-hr/core/contract/accounts';
import { screen } from '../screen';

const isStudent = ({ can }: Profile): boolean => can['studentAttendance.read'] === 'self';

export const studentScreens = {
  Students: screen(() => import('../../screens/admin/StudentsScreen'), {
    path: 'students',
    allow: 'students.manage',
    menu: { section: 'School', label: 'Students', icon: 'school-outline' },
  }),
  Classes: screen(() => import('../../screens/shared/ClassesScreen'), {
    path: 'classes',
    allow: 'classes.mark',
    menu: { section: 'School', label: 'Class attendance', icon: 'checkbox-outline' },
  }),
  RollCall: screen(() => import('../../screens/shared/RollCallScreen'), {
    path: 'classes/:classId',
    allow: 'classes.mark',
  }),
  StudentHome: screen(() => import('../../screens/student/StudentHomeScreen'), {
    path: 'student',
    allow: isStudent,
  }),
  StudentAttendance: screen(() => import('../../screens/student/StudentAttendanceScreen'), {
    path: 'student/attendance',
    allow: 'studentAttendance.read',
  }),
};
