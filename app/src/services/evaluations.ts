import { cycleRoutes } from '@school-hr/core/contract/cycles';
import { resultRoutes } from '@school-hr/core/contract/evaluationResults';
import { evaluationRoutes, scoringRoutes } from '@school-hr/core/contract/evaluations';
import { defineCommand, defineDownload } from './commands';
import { defineList, defineQuery } from './queries';

// Scores stay out of a browser's storage, as pay does: staff rooms share computers.

export const useCycles = defineList(cycleRoutes.list, 'always');
export const useOverview = defineQuery(cycleRoutes.overview, 'onPhones');
export const useParticipants = defineList(cycleRoutes.participants, 'onPhones');
export const addCycle = defineCommand(cycleRoutes.add);
export const editCycle = defineCommand(cycleRoutes.edit);
export const removeCycle = defineCommand(cycleRoutes.remove);
export const releaseCycle = defineCommand(cycleRoutes.release);
export const reopenCycle = defineCommand(cycleRoutes.reopen);
export const nameEvaluator = defineCommand(cycleRoutes.nameEvaluator);
export const remindEvaluators = defineCommand(cycleRoutes.remind);
export const exportResults = defineDownload(cycleRoutes.export);

export const useScoringList = defineList(scoringRoutes.list, 'onPhones');
export const useScoringProgress = defineQuery(scoringRoutes.progress, 'always');
// A form filled from an old copy would save itself over the newer draft.
export const useScoreSheet = defineQuery(scoringRoutes.sheet, 'never');

export const useEvaluation = defineQuery(evaluationRoutes.get, 'onPhones');
export const saveEvaluation = defineCommand(evaluationRoutes.save);
export const editEvaluation = defineCommand(evaluationRoutes.edit);
export const returnEvaluation = defineCommand(evaluationRoutes.return);
export const removeEvaluation = defineCommand(evaluationRoutes.remove);

export const useResults = defineList(resultRoutes.list, 'onPhones');
export const useResult = defineQuery(resultRoutes.get, 'onPhones');
export const useResultPage = defineQuery(resultRoutes.print, 'never');
export const acknowledgeResult = defineCommand(resultRoutes.acknowledge);
export const downloadResult = defineDownload(resultRoutes.pdf);
