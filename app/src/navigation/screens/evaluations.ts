import { isEmployee, screen } from '../screen';

export const evaluationScreens = {
  MyEvaluations: screen(() => import('../../screens/shared/EvaluationHistoryScreen'), {
    path: 'evaluations',
    allow: isEmployee,
    menu: { section: 'My work', label: 'My evaluations', icon: 'ribbon-outline' },
  }),
  EmployeeEvaluations: screen(() => import('../../screens/shared/EvaluationHistoryScreen'), {
    path: 'people/:employeeId/evaluations',
    allow: 'evaluations.manage',
    ofEmployee: { label: 'Evaluations', icon: 'ribbon-outline' },
  }),
  Cycles: screen(() => import('../../screens/admin/CyclesScreen'), {
    path: 'cycles',
    allow: 'evaluations.manage',
    menu: { section: 'School', label: 'Evaluations', icon: 'podium-outline' },
  }),
  Cycle: screen(() => import('../../screens/admin/CycleScreen'), {
    path: 'cycles/:id',
    allow: 'evaluations.manage',
  }),
  CyclePeople: screen(() => import('../../screens/admin/CyclePeopleScreen'), {
    path: 'cycles/:id/people',
    allow: 'evaluations.manage',
  }),
  ScoringList: screen(() => import('../../screens/shared/ScoringListScreen'), {
    path: 'scoring/:cycleId',
    allow: 'evaluations.use',
  }),
  Score: screen(() => import('../../screens/shared/ScoreScreen'), {
    path: 'scoring/:cycleId/:employeeId',
    allow: 'evaluations.use',
  }),
  Evaluation: screen(() => import('../../screens/shared/EvaluationScreen'), {
    path: 'evaluations/:id',
    allow: 'evaluations.use',
  }),
  EvaluationPrint: screen(() => import('../../screens/shared/EvaluationPrintScreen'), {
    path: 'evaluations/:id/print',
    allow: 'evaluations.use',
  }),
};
