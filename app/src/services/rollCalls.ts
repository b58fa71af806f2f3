import { classRoutes, type RollCall } from '@school-hr/core/contract/classes';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDate } from '@school-hr/core/rules/format';
import { store, useStored } from '../store';
import { useProfile } from '../store/profile';
import { formForgotten, formTyped } from '../store/slices/drafts';
import { newId } from '../utils/newId';
import { discardDraft, sendOrQueue, useDrafts } from './drafts';
import { defineQuery, type Query } from './queries';

const useStoredRollCall = defineQuery(classRoutes.rollCall, 'always');

/** Without a connection, a date that was never fetched starts from the class list as last seen. */
export function useRollCall(classId: string, date: IsoDate): Query<RollCall> {
  const { today } = useProfile();
  const lastSeen = useStoredRollCall({ classId }).data;
  const query = useStoredRollCall(date === today ? { classId } : { classId, date });
  if (query.data?.date === date) {
    return query;
  }
  if (!lastSeen || !query.failure?.isOffline) {
    return { ...query, data: undefined };
  }
  const students = lastSeen.students.map(student => ({ ...student, present: null }));
  return { ...query, data: { ...lastSeen, date, saved: null, students } };
}

interface UnsentMarks {
  marks: { studentId: string; present: boolean }[];
  basedOn?: string | null;
}

export interface Marking {
  /** `theirs` is a colleague's newer mark that differs. */
  students: (RollCall['students'][number] & { present: boolean; theirs?: boolean })[];
  state: 'unmarked' | 'edited' | 'queued' | 'conflict' | 'saved';
  toggle(studentId: string): void;
  discard(): void;
  /** False if it had to be queued. */
  save(): Promise<boolean>;
}

/** The marks on screen: those made on this device, which survive a restart, over the server's. */
export function useMarking(
  { classId, className, date, saved, students }: RollCall,
  refetch: () => Promise<unknown>,
): Marking {
  const key = `rollCall ${classId} ${date}`;
  const { id: userId } = useProfile();
  const typed = useStored(state => state.drafts.typed[key]) as UnsentMarks | undefined;
  const draft = useDrafts(classRoutes.mark).find(each => each.key === key && each.state !== 'sent');
  const unsent = typed ?? draft?.input;
  const own = new Map(unsent?.marks.map(({ studentId, present }) => [studentId, present]));
  const isOvertaken =
    unsent && saved && saved.revision !== unsent.basedOn && saved.byUserId !== userId;

  const shown = students.map(student => {
    const present = own.get(student.id) ?? student.present ?? true;
    return {
      ...student,
      present,
      theirs: isOvertaken && student.present === !present ? !present : undefined,
    };
  });
  const marks = shown.map(({ id, present }) => ({ studentId: id, present }));

  function stateOf(): Marking['state'] {
    if (shown.some(({ theirs }) => theirs !== undefined)) {
      return 'conflict';
    }
    if (unsent) {
      return !typed && draft?.state === 'not_sent' ? 'queued' : 'edited';
    }
    return students.some(({ present }) => present === null) ? 'unmarked' : 'saved';
  }

  function keep(kept: UnsentMarks['marks']): UnsentMarks {
    const values = { marks: kept, basedOn: unsent ? unsent.basedOn : saved?.revision };
    store.dispatch(formTyped({ key, values }));
    return values;
  }

  return {
    students: shown,
    state: stateOf(),
    toggle(id) {
      keep(marks.map(mark => (mark.studentId === id ? { ...mark, present: !mark.present } : mark)));
    },
    discard() {
      store.dispatch(formForgotten(key));
      discardDraft(key);
    },
    async save() {
      const sent = keep(marks);
      const input = { id: newId(), classId, date, marks, basedOn: saved?.revision };
      const reply = await sendOrQueue(classRoutes.mark, input, {
        key,
        title: `${className}, ${formatDate(date)}`,
      }).catch((refusal: unknown) => {
        // The class list or its marks have probably changed.
        refetch();
        throw refusal;
      });
      if (reply) {
        await refetch();
      }
      // A student who was toggled while this was on its way is still unsaved.
      if (store.getState().drafts.typed[key] === sent) {
        store.dispatch(formForgotten(key));
      }
      return reply !== null;
    },
  };
}
