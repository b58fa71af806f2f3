import { useEffect, useState } from 'react';
import {
  exportRoutes,
  importRoutes,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@school-hr/core/contract/imports';
import type { RequestOf } from '@school-hr/core/contract/route';
import { defineCommand, defineDownload } from './commands';
import { asFailure, type Failure } from './failure';
import { call } from './http';

/** What the user has said about a file. */
export type Answers = Omit<ImportOptions, 'commit' | 'review'>;

const PATIENCE_MS = 300_000;

function asQuery({
  columns,
  values,
  ticked,
  ...plain
}: Answers): RequestOf<typeof importRoutes.people> {
  return {
    ...plain,
    columns: JSON.stringify(columns),
    values: JSON.stringify(values),
    ticked: JSON.stringify(ticked),
  };
}

interface Preview {
  /** The last one, which stays on screen while the next is fetched. */
  report?: ImportReport;
  failure?: Failure;
  isCurrent: boolean;
}

/** Held here and not in the store, since a preview shows other people's pay. */
export function useImportPreview(kind: ImportKind, file: Blob, answers: Answers): Preview {
  const [last, setLast] = useState<Omit<Preview, 'isCurrent'> & { answers?: Answers }>({});
  useEffect(() => {
    const request = new AbortController();
    const { signal } = request;
    call(
      importRoutes[kind],
      { ...asQuery(answers), review: true },
      { file, signal, timeout: PATIENCE_MS },
    ).then(
      report => signal.aborted || setLast({ report, answers }),
      error =>
        signal.aborted || setLast(({ report }) => ({ report, answers, failure: asFailure(error) })),
    );
    return () => request.abort();
  }, [kind, file, answers]);
  return { ...last, isCurrent: last.answers === answers };
}

export function commitImport(
  kind: ImportKind,
  file: Blob,
  answers: Answers,
): Promise<ImportReport> {
  return defineCommand(importRoutes[kind])(
    { ...asQuery(answers), commit: true },
    { file, timeout: PATIENCE_MS },
  );
}

export const downloadTemplate = defineDownload(exportRoutes.template);
export const downloadList = {
  people: defineDownload(exportRoutes.people),
  students: defineDownload(exportRoutes.students),
};
