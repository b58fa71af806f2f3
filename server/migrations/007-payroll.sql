create table payroll_runs (
  id uuid primary key,
  institution_id uuid not null references institutions,
  -- Null for a run of every branch that had none.
  branch_id uuid,
  month text not null check (month ~ '^\d{4}-\d{2}$'),
  state text not null default 'draft' check (state in ('draft', 'finalized', 'published')),
  -- The salary split and settings that it was finalized with, which its arrears use too.
  policy jsonb,
  -- The open items that an admin chose to pay for now.
  paid_for_now uuid[] not null default '{}',
  created_by uuid not null,
  calculated_at timestamptz not null,
  finalized_at timestamptz,
  published_at timestamptz,
  foreign key (institution_id, branch_id) references branches (institution_id, id),
  check ((state = 'draft') = (finalized_at is null)),
  check ((state = 'draft') = (policy is null)),
  check ((state = 'published') = (published_at is not null))
);
create index payroll_runs_by_month on payroll_runs (institution_id, month, id);

-- The branches that a run pays, each with the sums and counts of its payslips.
create table payroll_run_branches (
  institution_id uuid not null,
  run_id uuid not null references payroll_runs on delete cascade,
  branch_id uuid not null,
  month text not null,
  tally jsonb not null default '{}',
  primary key (run_id, branch_id),
  foreign key (institution_id, branch_id) references branches (institution_id, id),
  constraint one_run_per_branch_and_month unique (branch_id, month)
);

create table payslips (
  id uuid primary key default gen_random_uuid(),
  institution_id uuid not null,
  run_id uuid not null references payroll_runs on delete cascade,
  employee_id uuid not null references employees on delete cascade,
  month text not null,
  branch_id uuid not null,
  branch_name text not null,
  name text not null,
  code text not null,
  department text not null,
  designation text not null,
  search_text text not null,
  monthly_salary bigint not null,
  working_days real not null,
  paid_days real not null,
  lop_days real not null,
  gross bigint not null,
  allowances bigint not null,
  lop_deduction bigint not null,
  other_deductions bigint not null,
  employer_contributions bigint not null,
  net bigint not null,
  previous_net bigint,
  has_absence boolean not null,
  has_arrears boolean not null,
  -- 'former' is someone who left in an earlier month and is still owed arrears.
  movement text check (movement in ('joined', 'left', 'former')),
  -- A hash of the pay, by which Finalize tells that calculating again gives the same.
  digest text not null,
  unpaid_days jsonb not null,
  lines jsonb not null,
  constraint one_payslip_per_employee_and_month unique (employee_id, month),
  check (net = gross + allowances - lop_deduction - other_deductions)
);
create index payslips_by_run on payslips (run_id, lower(name), id);

-- Apart from the payslip, so that they follow a person who is transferred between two drafts.
create table manual_pay_entries (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  month text not null,
  entries jsonb not null,
  primary key (employee_id, month)
);
create index manual_pay_entries_by_month on manual_pay_entries (institution_id, month);

-- Drafts whose inputs changed after they were calculated. Only a hint for the screen, so it has no
-- key on the run that could make a leave approval wait for a calculation.
create table outdated_drafts (
  id uuid primary key default gen_random_uuid(),
  institution_id uuid not null,
  run_id uuid not null
);

-- What each finalized month took under a rule that spreads a yearly amount.
create table yearly_instalments (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  month text not null,
  rule_id uuid not null,
  amount bigint not null,
  primary key (employee_id, month, rule_id)
);

-- Finalized months whose inputs have changed since. Only these are calculated again for arrears.
create table unsettled_months (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  month text not null,
  primary key (employee_id, month)
);

-- Arrears lines that a finalized run carried, or that were settled outside the app.
create table settled_arrears (
  id uuid primary key default gen_random_uuid(),
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  for_month text not null,
  line jsonb not null
);
create index settled_arrears_by_month on settled_arrears (employee_id, for_month);

-- An admin's answer on a finalized month in which an employee had no payslip.
create table missed_month_decisions (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  month text not null,
  pay boolean not null,
  primary key (employee_id, month)
);

create function refuse_change_to_finalized_run() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and old.state = 'finalized' and new.state = 'published'
    and to_jsonb(new) - 'state' - 'published_at' = to_jsonb(old) - 'state' - 'published_at' then
    return new;
  end if;
  raise check_violation using message = 'A finalized run never changes', constraint = 'run_is_final';
end $$;

create trigger run_is_final before update or delete on payroll_runs
  for each row when (old.state <> 'draft') execute function refuse_change_to_finalized_run();

-- Once for each statement, so that a draft of 10,000 payslips pays for one check.
create function refuse_change_within_finalized_run() returns trigger language plpgsql as $$
begin
  if exists (
    select from payroll_runs where state <> 'draft' and id in (select distinct run_id from touched)
  ) then
    raise check_violation using message = 'A finalized run never changes', constraint = 'run_is_final';
  end if;
  return null;
end $$;

create trigger none_added after insert on payslips referencing new table as touched
  for each statement execute function refuse_change_within_finalized_run();
create trigger none_moved_in after update on payslips referencing new table as touched
  for each statement execute function refuse_change_within_finalized_run();
create trigger none_edited after update on payslips referencing old table as touched
  for each statement execute function refuse_change_within_finalized_run();
create trigger none_removed after delete on payslips referencing old table as touched
  for each statement execute function refuse_change_within_finalized_run();
create trigger none_edited after update on payroll_run_branches referencing old table as touched
  for each statement execute function refuse_change_within_finalized_run();
create trigger none_removed after delete on payroll_run_branches referencing old table as touched
  for each statement execute function refuse_change_within_finalized_run();
