import { openingBalance } from '@school-hr/core/contract/leaveBalances';
import { groupBy } from '@school-hr/core/rules/grouping';
import { wordsOf } from '@school-hr/core/rules/sheets/text';
import { assertMayDecide } from '../../../access/admins';
import { invalid } from '../../../errors';
import { loadLeaveTypes, openingsThatChange, setOpeningBalances } from '../../leave';
import type { Field, Importer } from '../importer';
import { activeStaff, WHO_FIELDS, withEmployees, type Who } from './staff';

/** A file has a column for each leave type, or a row for each with its type and balance. */
type Values = Who & { typeId: string; balance: number } & Record<`type:${string}`, number>;

const fieldOf = (typeId: string): `type:${string}` => `type:${typeId}`;

/** "Casual Leave" is also "Casual" and "CL". */
function spellings(name: string): string[] {
  const words = wordsOf(name).filter(word => word !== 'leave');
  const stem = words.join(' ');
  return [stem, `${stem} leave`, `${words.map(word => word[0]).join('')}l`];
}

export const leaveBalanceImporter: Importer<Values> = {
  tables: 'leave_entries',
  starter: activeStaff,

  async fields(work) {
    const types = (await loadLeaveTypes(work)).filter(type => type.paid && !type.archived);
    if (types.length === 0) {
      throw invalid('file', 'Add a paid leave type first: only those have balances.');
    }
    const uses = groupBy(
      types.flatMap(({ name }) => spellings(name)),
      spelling => spelling,
    );
    const choices = types.map(({ id, name }) => ({
      value: id,
      label: name,
      also: spellings(name).filter(spelling => uses.get(spelling)?.length === 1),
    }));
    const days = { type: 'days', schema: openingBalance } as const;
    const columns = choices.map(({ value, label, also }): [string, Field<number>] => [
      fieldOf(value),
      {
        ...days,
        label,
        headings: ['balance', 'remaining', 'left', '', 'days'].flatMap(word =>
          also.map(name => `${name} ${word}`),
        ),
      },
    ]);
    return {
      ...WHO_FIELDS,
      ...Object.fromEntries(columns),
      typeId: {
        label: 'Leave type',
        headings: ['Type', 'Leave'],
        type: 'choice',
        choices,
        readOnly: true,
      },
      balance: {
        ...days,
        label: 'Balance',
        headings: [
          'Leave balance',
          'Remaining',
          'Days left',
          'Closing balance',
          'Opening balance',
          'Days',
        ],
        readOnly: true,
      },
    };
  },

  async plan(work, rows, review) {
    const typeIds = review.fields.typeId.choices?.map(({ value }) => value) ?? [];
    if (![...typeIds.map(fieldOf), 'balance' as const].some(field => review.isGiven(field))) {
      review.problem(
        null,
        'balance',
        'No column of balances was found. Choose one for each leave type.',
      );
    }
    const named = await withEmployees(work, rows, review);
    const openings = named.flatMap(({ row, employee }) => {
      const { values } = row;
      if (values.balance !== undefined && !typeIds.some(id => review.isGiven(fieldOf(id)))) {
        review.has(row, values, 'typeId');
      }
      return typeIds.flatMap(typeId => {
        const days = typeId === values.typeId ? values.balance : values[fieldOf(typeId)];
        return days !== undefined && review.isFirst(row, 'code', employee.id + typeId)
          ? { row, employee, typeId, days }
          : [];
      });
    });

    const changes = await openingsThatChange(work, openings);
    const changesByRow = groupBy(changes, ({ row }) => row);
    for (const { row, employee } of named) {
      const own = changesByRow.get(row) ?? [];
      const balances = (figure: 'days' | 'current'): Partial<Values> =>
        Object.fromEntries(own.map(change => [fieldOf(change.typeId), change[figure]]));
      review.compare(row, employee.name, balances('current'), balances('days'));
      if (own.length > 0) {
        await review.check(row, 'code', () => assertMayDecide(work, [employee], 'leave balance'));
      }
    }
    return () => setOpeningBalances(work, changes);
  },
};
