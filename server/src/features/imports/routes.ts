import {
  exportRoutes,
  IMPORT_KINDS,
  importRoutes,
  type ImportKind,
} from '@school-hr/core/contract/imports';
import type { ScopedWork } from '../../access/scope';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { audit } from '../../work/audit';
import { transact } from '../../work/work';
import { everyStudent } from '../students';
import { readSheets } from './files/readSheets';
import type { Importer } from './importer';
import { holidayImporter } from './kinds/holidays';
import { leaveBalanceImporter } from './kinds/leaveBalances';
import { peopleImporter, peopleToExport } from './kinds/people';
import { studentImporter } from './kinds/students';
import { yearToDateImporter } from './kinds/yearToDate';
import { runImport } from './run';
import { writeFile } from './write';

const IMPORTERS: Record<ImportKind, Importer<Record<never, never>>> = {
  people: peopleImporter,
  'leave-balances': leaveBalanceImporter,
  'year-to-date': yearToDateImporter,
  students: studentImporter,
  holidays: holidayImporter,
};

function importEndpoint(kind: ImportKind): Endpoint {
  return endpoint(
    importRoutes[kind],
    async (work, options, { request }) =>
      runImport(work, kind, IMPORTERS[kind], await readSheets(work, request.body), options),
    { transaction: false },
  );
}

function exportEndpoint(
  kind: 'people' | 'students',
  load: (work: ScopedWork, branchId?: string) => Promise<object[]>,
): Endpoint {
  return endpoint(exportRoutes[kind], async (outer, { format, branchId }) => {
    const records = await transact(outer, async work => {
      const loaded = await load(work, branchId);
      const after = { kind, branchId, rows: loaded.length };
      audit(work, { action: 'file.exported', recordId: work.institution.id, after });
      return loaded;
    });
    return writeFile(
      `${kind}-${outer.today}`,
      format,
      await IMPORTERS[kind].fields(outer),
      records,
    );
  });
}

export const endpoints: Endpoint[] = [
  ...IMPORT_KINDS.map(importEndpoint),
  exportEndpoint('people', peopleToExport),
  exportEndpoint('students', everyStudent),
  endpoint(exportRoutes.template, async (work, { kind, format }) => {
    const { fields, starter } = IMPORTERS[kind];
    return writeFile(`${kind}-template`, format, await fields(work), (await starter?.(work)) ?? []);
  }),
];
