import type { Criterion } from '../contract/cycles';

export const TEACHING_CRITERIA: Criterion[] = [
  {
    name: 'Teaching',
    weight: 30,
    levels: [
      'Lessons are often unprepared or hard to follow.',
      'Lessons cover the syllabus but leave part of the class behind.',
      'Lessons are planned, clear and pitched right for most.',
      'Checks understanding and adapts the lesson as it goes.',
      'Colleagues sit in on these lessons to learn from them.',
    ],
  },
  {
    name: 'Student progress',
    weight: 25,
    levels: [
      'Many students fall behind unnoticed.',
      'Progress is uneven, and help comes late.',
      'Most students make the progress expected of them.',
      'Weaker and stronger students both move ahead.',
      'Nearly all go well beyond what their start promised.',
    ],
  },
  {
    name: 'Classroom climate',
    weight: 20,
    levels: [
      'Disorder or fear regularly stops learning.',
      'Routines exist but are not kept.',
      'The class is orderly and students are treated fairly.',
      'Students take part freely and are not afraid of mistakes.',
      'Students keep the standards themselves and help each other.',
    ],
  },
  {
    name: 'Marking and feedback',
    weight: 15,
    levels: [
      'Work often goes unmarked.',
      'Work comes back late, or with a mark alone.',
      'Work comes back on time with a useful comment.',
      'Students know their next step and act on it.',
      'What marking shows shapes every following lesson.',
    ],
  },
  {
    name: 'Professional conduct',
    weight: 10,
    levels: [
      'Duties and deadlines are often missed.',
      'Needs reminders about duties, records or parents.',
      'Reliable with duties, records and parents.',
      'Takes on more and shares what works.',
      'Leads and develops others across the school.',
    ],
  },
];

export const SUPPORT_CRITERIA: Criterion[] = [
  {
    name: 'Quality of work',
    weight: 35,
    levels: [
      'Work often has to be done again.',
      'Work needs regular checking.',
      'Work is accurate and complete.',
      'Work stays accurate under pressure.',
      'Sets the standard that others are trained to.',
    ],
  },
  {
    name: 'Reliability',
    weight: 25,
    levels: [
      'Tasks are often left undone.',
      'Finishes tasks after reminders.',
      'Finishes on time without supervision.',
      'Warns early when something will slip.',
      'Can be trusted with anything, at short notice.',
    ],
  },
  {
    name: 'Service and teamwork',
    weight: 25,
    levels: [
      'Students, parents or colleagues often complain.',
      'Helps when pressed.',
      'Courteous and helpful to everyone.',
      'Sees a need and steps in unasked.',
      'Settles hard situations and lifts the whole team.',
    ],
  },
  {
    name: 'Safety and care',
    weight: 15,
    levels: [
      'Ignores rules that protect people or property.',
      'Follows the rules when watched.',
      'Follows the rules and looks after equipment.',
      'Spots and reports risks early.',
      'Has made the school safer for others.',
    ],
  },
];
