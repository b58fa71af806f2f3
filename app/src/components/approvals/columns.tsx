import type { Approval } from '@school-hr/core/contract/approvals';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatRecent } from '@school-hr/core/rules/recent';
import Badge from '../common/Badge';
import NameCell from '../common/NameCell';
import type { Column } from '../common/TableRow';
import { askLook, describeDates } from './wording';

export function approvalColumns(today: IsoDate): Column<Approval>[] {
  return [
    {
      title: 'Employee',
      flex: 2.2,
      cell: ({ employeeName, department, branchName }) => (
        <NameCell
          name={employeeName}
          detail={[department, branchName].filter(Boolean).join(' · ')}
        />
      ),
    },
    { title: 'Request', flex: 1.3, cell: approval => <Badge {...askLook(approval)} /> },
    { title: 'Dates', flex: 2, cell: describeDates },
    { title: 'Reason', flex: 2, cell: approval => approval.reason },
    { title: 'Asked', align: 'right', cell: approval => formatRecent(approval.askedOn, today) },
  ];
}
