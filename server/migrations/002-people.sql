create table employees (
  id uuid primary key,
  institution_id uuid not null references institutions,
  user_id uuid not null unique references users on delete cascade,
  code text not null,
  department text not null,
  designation text not null,
  join_date date not null,
  exit_date date,
  -- No absence is marked on or before this date.
  entered_on date not null,
  -- Name, code, e-mail, department and designation, folded for searching.
  search_text text not null,
  check (exit_date >= join_date)
);
create unique index employees_code_key on employees (institution_id, lower(code));

-- An employee's postings cover all time without a gap. A null week or start follows the branch.
create table postings (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  branch_id uuid not null,
  week real[] check (cardinality(week) = 7 and week <@ '{0,0.5,1}'),
  work_start text,
  check_in_required boolean not null,
  -- Between leaving and coming back, and so not employed.
  on_break boolean not null default false,
  primary key (employee_id, starts_on),
  foreign key (institution_id, branch_id) references branches (institution_id, id)
);

-- Each salary holds until the next. The first starts on 1900-01-01, whatever the join date.
create table salaries (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  starts_on date not null,
  gross bigint not null check (gross >= 0),
  primary key (employee_id, starts_on)
);
