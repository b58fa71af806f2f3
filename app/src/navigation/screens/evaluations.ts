import { screen } from '../screen';

export const evaluationScreens = {
  ScoringList: screen(() => import('../../screens/shared/ScoringListScreen'), {
    path: 'scoring/:cycleId',
    allow: 'evaluations.use',
  }),
  Evaluation: screen(() => import('../../screens/shared/EvaluationScreen'), {
    path: 'evaluations/:id',
    allow: 'evaluations.use',
  }),
};
