import { classRoutes } from '@school-hr/core/contract/classes';
import { studentRoutes } from '@school-hr/core/contract/students';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useStudents = defineList(studentRoutes.list, 'always');
export const useStudentMonth = defineQuery(studentRoutes.attendance, 'always');
export const useClasses = defineList(classRoutes.list, 'always');
export const useClass = defineQuery(classRoutes.get, 'always');

export const addStudent = defineCommand(studentRoutes.add);
export const editStudent = defineCommand(studentRoutes.edit);
export const removeStudent = defineCommand(studentRoutes.remove);
export const editClass = defineCommand(classRoutes.edit);
