import { classRoutes } from '@school-hr/core/contract/classes';
import { studentFields, studentRoutes } from '@school-hr/core/contract/students';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { createOnce } from '../../work/createOnce';
import { editClass, listClasses, requireClass } from './classes';
import { listStudents, requireStudent } from './directory';
import { lockStudents, removeStudent, saveStudents } from './enrol';
import { markClass, readRollCall } from './rollCall';
import { readStudentMonth } from './studentMonth';

export const endpoints: Endpoint[] = [
  endpoint(studentRoutes.list, listStudents),
  endpoint(studentRoutes.get, (work, { id }) => requireStudent(work, id)),
  endpoint(studentRoutes.add, async (work, { id: clientId, ...fields }) =>
    requireStudent(
      work,
      await createOnce(work, 'students', clientId, id => saveStudents(work, [{ id, fields }])),
    ),
  ),
  endpoint(studentRoutes.edit, async (work, { id, ...change }) => {
    await lockStudents(work);
    const before = await requireStudent(work, id);
    await saveStudents(work, [
      { id, before, fields: studentFields.parse({ ...before, ...change }) },
    ]);
    return requireStudent(work, id);
  }),
  endpoint(studentRoutes.remove, (work, { id }) => removeStudent(work, id)),
  endpoint(studentRoutes.attendance, readStudentMonth),
  endpoint(classRoutes.list, listClasses),
  endpoint(classRoutes.get, (work, { id }) => requireClass(work, id)),
  endpoint(classRoutes.edit, editClass),
  endpoint(classRoutes.rollCall, readRollCall),
  endpoint(classRoutes.mark, markClass),
];
