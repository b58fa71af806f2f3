import * as z from 'zod';
import { byId, date, id, line, nothing, pageOf, paging, prose, wholeNumber } from './fields';
import { route } from './route';

export const STAGES = [
  'applied',
  'shortlisted',
  'interview',
  'offered',
  'hired',
  'rejected',
] as const;
export type Stage = (typeof STAGES)[number];

const stage = z.enum(STAGES, 'Choose a stage');
const state = z.enum(['open', 'closed']);

export const vacancyFields = z.object({
  title: line(),
  department: prose(120),
  branchId: id,
  openings: wholeNumber(1, 1000),
  closes: date,
  state: state.optional(),
});

const vacancy = z.object({
  id: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  title: z.string(),
  department: z.string(),
  openings: z.number(),
  closes: z.string(),
  state,
  isOpen: z.boolean().describe('Open, and not past its closing date'),
  applicants: z.partialRecord(stage, z.number()).describe('How many are at each stage'),
});
export type Vacancy = z.infer<typeof vacancy>;

export const applicantFields = z.object({
  name: line(),
  contact: line(254),
  resumeUrl: prose(2000)
    .regex(/^(https?:\/\/[^\s/]\S*)?$/i, 'Enter a link that starts with https:// or http://')
    .transform(link => link || null)
    .nullish(),
  stage: stage.optional(),
  notes: prose().optional(),
});

const applicant = z.object({
  id: z.string(),
  vacancyId: z.string(),
  name: z.string(),
  contact: z.string(),
  resumeUrl: z.string().nullable(),
  stage,
  notes: z.string(),
});
export type Applicant = z.infer<typeof applicant>;

const action = 'recruitment.manage';

export const vacancyRoutes = {
  list: route({
    method: 'GET',
    path: '/vacancies',
    summary: 'Vacancies, the last to close first',
    action,
    input: z.object({
      branchId: id.optional(),
      state: state.optional().describe('One past its closing date counts as closed'),
      ...paging,
    }),
    output: pageOf(vacancy),
  }),
  add: route({
    method: 'POST',
    path: '/vacancies',
    summary: 'Add a vacancy',
    action,
    input: vacancyFields.extend({ id: id.optional() }),
    output: vacancy,
  }),
  get: route({
    method: 'GET',
    path: '/vacancies/:id',
    summary: 'One vacancy',
    action,
    input: byId,
    output: vacancy,
  }),
  edit: route({
    method: 'PATCH',
    path: '/vacancies/:id',
    summary: 'Edit, close or reopen a vacancy',
    action,
    input: vacancyFields.partial().extend({ id }),
    output: vacancy,
  }),
  remove: route({
    method: 'DELETE',
    path: '/vacancies/:id',
    summary: 'Delete a vacancy that has no applicants',
    action,
    input: byId,
    output: nothing,
  }),
};

export const applicantRoutes = {
  list: route({
    method: 'GET',
    path: '/applicants',
    summary: 'A vacancy’s applicants',
    action,
    input: z.object({ vacancyId: id, stage: stage.optional(), ...paging }),
    output: pageOf(applicant),
  }),
  add: route({
    method: 'POST',
    path: '/applicants',
    summary: 'Add an applicant',
    action,
    input: applicantFields.extend({ id: id.optional(), vacancyId: id }),
    output: applicant,
  }),
  get: route({
    method: 'GET',
    path: '/applicants/:id',
    summary: 'One applicant',
    action,
    input: byId,
    output: applicant,
  }),
  edit: route({
    method: 'PATCH',
    path: '/applicants/:id',
    summary: 'Edit an applicant, or move them to another stage',
    action,
    input: applicantFields.partial().extend({ id }),
    output: applicant,
  }),
  remove: route({
    method: 'DELETE',
    path: '/applicants/:id',
    summary: 'Delete an applicant',
    action,
    input: byId,
    output: nothing,
  }),
};
