import { scoringRoutes } from '@school-hr/core/contract/evaluations';
import { defineQuery } from './queries';

// Apart from the other evaluation calls, which Home and the Dashboard need not load.
export const useEvaluationTasks = defineQuery(scoringRoutes.tasks, 'always');
