import { cycleRoutes } from '@school-hr/core/contract/cycles';
import { resultRoutes } from '@school-hr/core/contract/evaluationResults';
import { evaluationRoutes, scoringRoutes } from '@school-hr/core/contract/evaluations';
import { store } from '../store';
import { defineCommand, defineDownload } from './commands';
import { ifOwnOnPhone } from './keeping';
import { defineList, defineQuery } from './queries';

// Scores are stored as pay is: only the user's own, and only on their phone.

export const useCycles = defineList(cycleRoutes.list, 'always');
export const useOverview = defineQuery(cycleRoutes.overview, 'never');
export const useParticipants = defineList(cycleRoutes.participants, 'never');
export const addCycle = defineCommand(cycleRoutes.add);
export const editCycle = defineCommand(cycleRoutes.edit);
export const removeCycle = defineCommand(cycleRoutes.remove);
export const releaseCycle = defineCommand(cycleRoutes.release);
export const reopenCycle = defineCommand(cycleRoutes.reopen);
export const nameEvaluator = defineCommand(cycleRoutes.nameEvaluator);
export const remindEvaluators = defineCommand(cycleRoutes.remind);
export const exportResults = defineDownload(cycleRoutes.export);

export const useScoringList = defineList(scoringRoutes.list, 'never');
export const useScoringProgress = defineQuery(scoringRoutes.progress, 'always');
// A form filled from an old copy would save itself over the newer draft.
export const useScoreSheet = defineQuery(scoringRoutes.sheet, 'never');

export const useEvaluation = defineQuery(evaluationRoutes.get, 'ownOnPhones');
export const saveEvaluation = defineCommand(evaluationRoutes.save);
export const editEvaluation = defineCommand(evaluationRoutes.edit);
export const returnEvaluation = defineCommand(evaluationRoutes.return);
export const removeEvaluation = defineCommand(evaluationRoutes.remove);

export const useResults = defineList(resultRoutes.list, (result, { employeeId }) =>
  ifOwnOnPhone(result, employeeId ?? store.getState().account.profile?.employeeId),
);
export const useResult = defineQuery(resultRoutes.get, result =>
  ifOwnOnPhone(result, result.person.id),
);
export const useResultPage = defineQuery(resultRoutes.print, 'never');
export const acknowledgeResult = defineCommand(resultRoutes.acknowledge);
export const downloadResult = defineDownload(resultRoutes.pdf);
