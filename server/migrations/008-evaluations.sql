create table cycles (
  id uuid primary key,
  institution_id uuid not null references institutions,
  name text not null,
  period_start date not null,
  period_end date not null check (period_end >= period_start),
  due_date date,
  criteria jsonb not null,
  self_review boolean not null,
  -- Who takes part. No branch means every branch, and no departments every department.
  branch_id uuid,
  departments text[] not null,
  -- Null while the cycle is open.
  released_on date,
  foreign key (institution_id, branch_id) references branches (institution_id, id)
);
create index cycles_by_period on cycles (institution_id, period_end, id);

-- One evaluator's form about one person. Naming an evaluator makes a blank one.
create table evaluations (
  id uuid primary key,
  institution_id uuid not null,
  cycle_id uuid not null references cycles on delete cascade,
  employee_id uuid not null references employees on delete cascade,
  -- A user, with no foreign key: a result outlives its evaluator's account.
  evaluator_id uuid not null,
  evaluator_name text not null,
  is_self boolean not null default false,
  is_named boolean not null default false,
  -- Both in the order of the cycle's criteria. A blank score is null.
  scores smallint[] not null default '{}' check (array_remove(scores, null) <@ '{1,2,3,4,5}'),
  remarks text[] not null default '{}',
  -- The total in hundredths, once every criterion has a score.
  points int check (points between 100 and 500),
  comment text not null default '',
  goals text[] not null default '{}',
  submitted boolean not null default false,
  return_reason text,
  amendments jsonb not null default '[]',
  created_at timestamptz not null,
  unique (cycle_id, employee_id, evaluator_id),
  check (points is not null or not submitted)
);
create index evaluations_by_age on evaluations (institution_id, created_at, id);
create index evaluations_by_employee on evaluations (employee_id, cycle_id);
create index evaluations_by_evaluator on evaluations (evaluator_id, cycle_id);

-- A row here is what releases a person's submitted evaluations in a cycle.
create table evaluation_results (
  institution_id uuid not null,
  cycle_id uuid not null constraint cycles_with_results_stay references cycles,
  employee_id uuid not null references employees on delete cascade,
  released_on date not null,
  acknowledged_on date,
  reply text not null default '',
  primary key (cycle_id, employee_id)
);
create index evaluation_results_by_employee on evaluation_results (employee_id);
