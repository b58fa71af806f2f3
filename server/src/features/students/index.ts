import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { everyStudent } from './directory';
export { lockStudents, saveStudents, type Enrolment } from './enrol';

export const students: Feature = {
  endpoints,
  constraints: {
    students_roll_no_key: conflict('Another student in that class has that roll number.', 'rollNo'),
    classes_name_key: conflict('Another class in that branch has that name.', 'name'),
  },
};
