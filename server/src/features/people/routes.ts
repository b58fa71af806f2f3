import { peopleRoutes } from '@school-hr/core/contract/people';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { createOnce } from '../../work/createOnce';
import { readAmount, showAmount } from '../../work/localise';
import { addPeople } from './add';
import { countHeads, listPeople, readPerson } from './directory';
import { editPeople } from './edit';
import { requireEmployee } from './employees';
import { invite } from './invite';
import { removePerson } from './remove';
import { withRights } from './rights';
import { reviseSalaries } from './salaries';

export const endpoints: Endpoint[] = [
  endpoint(peopleRoutes.list, listPeople),
  endpoint(peopleRoutes.headcount, (work, { branchId }) => countHeads(work, branchId)),
  endpoint(peopleRoutes.get, async (work, { id }) => withRights(work, await readPerson(work, id))),
  endpoint(peopleRoutes.add, async (work, input) =>
    readPerson(
      work,
      await createOnce(work, 'employees', input.id, id => addPeople(work, [{ ...input, id }])),
    ),
  ),
  endpoint(peopleRoutes.edit, async (work, input) => {
    await editPeople(work, [input], input);
    return readPerson(work, input.id);
  }),
  endpoint(peopleRoutes.remove, async (work, { id }) => {
    await removePerson(work, id);
    return {};
  }),
  endpoint(peopleRoutes.reviseSalary, async (work, { id, from, grossMonthly }) => {
    const employee = await requireEmployee(work, id, { lock: true });
    const gross = readAmount(work, 'grossMonthly', grossMonthly);
    await reviseSalaries(work, from, [{ employee, gross }]);
    return { from, grossMonthly: showAmount(work, gross) };
  }),
  endpoint(peopleRoutes.invite, invite, { transaction: false }),
];
