import { ROLE_NAMES } from '@school-hr/core/contract/actions';
import { date } from '@school-hr/core/contract/fields';
import { bankFields, type BankDetails } from '@school-hr/core/contract/paySetup';
import { personFields, STAFF_ROLES, type Person } from '@school-hr/core/contract/people';
import type { ScopedWork } from '../../../access/scope';
import type { Fields } from '../importer';
import { branchField, emailField } from './commonFields';
import { WHO_FIELDS, type Who } from './staff';

export type PersonValues = Who &
  BankDetails &
  Omit<Person, 'id' | 'userId' | 'branchName' | 'week' | 'workStart' | 'hasSignedIn'>;

const OTHER_ROLE_NAMES: Record<Person['role'], string[]> = {
  teacher: ['Staff', 'Employee', 'Faculty'],
  branch_admin: ['Branch Administrator'],
  admin: ['Administrator'],
};

const BANK_FIELDS: Fields<BankDetails> = {
  accountNumber: {
    label: 'Account number',
    headings: ['Bank account number', 'Bank account', 'IBAN', 'Ac no', 'Account'],
    type: 'code',
    schema: bankFields.shape.accountNumber,
    masked: true,
  },
  bankCode: {
    label: 'Bank code',
    headings: [
      'IFSC',
      'IFSC code',
      'Bank IFSC',
      'Sort code',
      'Routing number',
      'BSB',
      'BIC',
      'SWIFT',
      'SWIFT code',
    ],
    type: 'code',
    schema: bankFields.shape.bankCode,
  },
  bankName: {
    label: 'Bank',
    headings: ['Bank name'],
    type: 'code',
    schema: bankFields.shape.bankName,
  },
  accountHolder: {
    label: 'Account holder',
    headings: ['Account holder name', 'Account name', 'Beneficiary', 'Beneficiary name'],
    type: 'code',
    schema: bankFields.shape.accountHolder,
    otherwise: 'The employee',
  },
};

export async function peopleFields(work: ScopedWork): Promise<Fields<PersonValues>> {
  const { shape } = personFields;
  return {
    ...WHO_FIELDS,
    grossMonthly: {
      label: 'Monthly gross salary',
      headings: [
        'Monthly gross',
        'Gross salary',
        'Gross',
        'Monthly salary',
        'Salary',
        'Salary amount',
        'Pay',
      ],
      type: 'amount',
      schema: shape.grossMonthly,
    },
    joinDate: {
      label: 'Join date',
      headings: [
        'DOJ',
        'Joined',
        'Joining',
        'Hired',
        'Joined on',
        'Start date',
        'Date of appointment',
        'Date employed',
      ],
      type: 'date',
      schema: date,
    },
    email: emailField('Employee'),
    designation: {
      label: 'Designation',
      headings: ['Job title', 'Position', 'Post', 'Desig'],
      type: 'text',
      schema: shape.designation,
    },
    department: {
      label: 'Department',
      headings: ['Dept', 'Department name'],
      type: 'text',
      schema: shape.department,
    },
    branchId: await branchField(work),
    role: {
      label: 'Role',
      headings: ['User role', 'App role', 'Access'],
      type: 'choice',
      choices: STAFF_ROLES.map(value => ({
        value,
        label: ROLE_NAMES[value],
        also: OTHER_ROLE_NAMES[value],
      })),
      otherwise: ROLE_NAMES.teacher,
    },
    status: {
      label: 'Status',
      headings: ['Active'],
      type: 'choice',
      choices: [
        { value: 'active', label: 'Active', also: ['Yes', 'Y', 'True', '1', 'Working', 'Current'] },
        {
          value: 'inactive',
          label: 'Inactive',
          also: ['No', 'N', 'False', '0', 'Left', 'Resigned', 'Retired', 'Terminated'],
        },
      ],
      otherwise: 'Active',
    },
    exitDate: {
      label: 'Exit date',
      headings: [
        'Date of leaving',
        'DOL',
        'Last working day',
        'Relieving date',
        'Termination date',
        'End date',
      ],
      type: 'date',
      schema: date,
    },
    checkInRequired: {
      label: 'Must check in',
      headings: ['Check-in required'],
      type: 'choice',
      choices: [
        { value: true, label: 'Yes', also: ['Y', 'True', '1'] },
        { value: false, label: 'No', also: ['N', 'False', '0'] },
      ],
      otherwise: 'Yes, with an e-mail',
    },
    ...BANK_FIELDS,
  };
}
