-- An institution without a row has the defaults.
create table pay_policies (
  institution_id uuid primary key references institutions,
  financial_year_start int not null check (financial_year_start between 1 and 12),
  deduct_absence boolean not null,
  split jsonb not null
);

create table bank_accounts (
  institution_id uuid not null,
  employee_id uuid primary key references employees on delete cascade,
  account_holder text not null,
  account_number text not null,
  bank_code text not null,
  bank_name text not null,
  changed_at timestamptz not null
);
create index bank_accounts_by_change on bank_accounts (institution_id, changed_at);

-- With neither a branch nor an employee, a rule is for everyone.
create table pay_rules (
  id uuid primary key,
  institution_id uuid not null references institutions,
  name text not null,
  kind text not null check (kind in ('allowance', 'deduction', 'employer')),
  branch_id uuid,
  employee_id uuid references employees on delete cascade,
  last_month text check (last_month ~ '^\d{4}-\d{2}$'),
  foreign key (institution_id, branch_id) references branches (institution_id, id),
  check (branch_id is null or employee_id is null)
);
create index pay_rules_by_employee on pay_rules (institution_id, employee_id);
create index pay_rules_by_name on pay_rules (institution_id, lower(name), id);

-- Each formula holds until the next, or until its rule ends.
create table pay_rule_versions (
  institution_id uuid not null,
  rule_id uuid not null references pay_rules on delete cascade,
  first_month text not null check (first_month ~ '^\d{4}-\d{2}$'),
  formula jsonb not null,
  primary key (rule_id, first_month)
);

create table advances (
  id uuid primary key,
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  amount bigint not null check (amount > 0),
  instalment bigint not null check (instalment > 0),
  first_month text not null check (first_month ~ '^\d{4}-\d{2}$'),
  note text not null,
  entered_on date not null,
  -- By finalized runs.
  recovered bigint not null default 0,
  -- Repaid outside payroll, or written off.
  settled_on date,
  constraint recovery_within_advance check (recovered between 0 and amount)
);
create index advances_by_employee on advances (employee_id);
create index advances_by_date on advances (institution_id, entered_on, id);

-- What another system paid, from the start of a financial year to the end of a month.
create table opening_pay (
  institution_id uuid not null,
  employee_id uuid primary key references employees on delete cascade,
  through_month text not null check (through_month ~ '^\d{4}-\d{2}$'),
  gross bigint not null,
  allowances bigint not null,
  lop_deduction bigint not null,
  other_deductions bigint not null,
  employer_contributions bigint not null
);
