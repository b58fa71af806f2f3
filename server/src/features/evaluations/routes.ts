import { cycleRoutes } from '@school-hr/core/contract/cycles';
import { resultRoutes } from '@school-hr/core/contract/evaluationResults';
import { evaluationRoutes, scoringRoutes } from '@school-hr/core/contract/evaluations';
import { htmlPage } from '../../files/html';
import { pdfFile } from '../../files/pdf';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listCycles, readCycle } from './cycles';
import { addCycle, editCycle, removeCycle, reopenCycle } from './editCycles';
import { nameEvaluator } from './evaluators';
import { listForms, presentForm, requireForm } from './forms';
import { listResults } from './history';
import { readOverview } from './overview';
import { exportResults, listParticipants } from './participants';
import { printableResult } from './printable';
import { release } from './release';
import { remind } from './reminders';
import { acknowledge, readResult } from './results';
import { readScoreSheet } from './scoreSheet';
import { editForm, saveForm } from './scoring';
import { loadViewer } from './viewer';
import { removeForm, returnForm } from './withdraw';
import { listScoring, listTasks, readProgress } from './worklist';

export const endpoints: Endpoint[] = [
  endpoint(cycleRoutes.list, listCycles),
  endpoint(cycleRoutes.add, addCycle),
  endpoint(cycleRoutes.get, (work, { id }) => readCycle(work, id)),
  endpoint(cycleRoutes.edit, editCycle),
  endpoint(cycleRoutes.remove, async (work, { id }) => {
    await removeCycle(work, id);
    return {};
  }),
  endpoint(cycleRoutes.release, release),
  endpoint(cycleRoutes.reopen, (work, { id }) => reopenCycle(work, id)),
  endpoint(cycleRoutes.overview, readOverview),
  endpoint(cycleRoutes.participants, listParticipants),
  endpoint(cycleRoutes.nameEvaluator, nameEvaluator),
  endpoint(cycleRoutes.remind, remind),
  endpoint(cycleRoutes.export, exportResults),

  endpoint(scoringRoutes.list, listScoring),
  endpoint(scoringRoutes.progress, (work, { id }) => readProgress(work, id)),
  endpoint(scoringRoutes.sheet, readScoreSheet),
  endpoint(scoringRoutes.tasks, listTasks),

  endpoint(evaluationRoutes.list, listForms),
  endpoint(evaluationRoutes.save, saveForm),
  endpoint(evaluationRoutes.get, async (work, { id }) =>
    presentForm(await loadViewer(work), await requireForm(work, id)),
  ),
  endpoint(evaluationRoutes.edit, editForm),
  endpoint(evaluationRoutes.return, returnForm),
  endpoint(evaluationRoutes.remove, async (work, { id }) => {
    await removeForm(work, id);
    return {};
  }),

  endpoint(resultRoutes.list, listResults),
  endpoint(resultRoutes.get, (work, { id }) => readResult(work, id)),
  endpoint(resultRoutes.acknowledge, acknowledge),
  endpoint(resultRoutes.print, async (work, { id }) =>
    htmlPage(printableResult(work, await readResult(work, id))),
  ),
  endpoint(resultRoutes.pdf, async (work, { id }) =>
    pdfFile(printableResult(work, await readResult(work, id))),
  ),
];
