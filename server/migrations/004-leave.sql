-- The month in which leave years start, from a date. Without a row it is January.
create table leave_year_starts (
  institution_id uuid not null references institutions,
  starts_on date not null,
  month int not null check (month between 1 and 12),
  primary key (institution_id, starts_on)
);

create table leave_types (
  id uuid primary key,
  institution_id uuid not null references institutions,
  name text not null,
  paid boolean not null,
  archived boolean not null default false,
  -- Came with the institution and has not been edited.
  starter boolean not null,
  added_on date not null,
  unique (institution_id, id)
);
create unique index leave_types_name_key on leave_types (institution_id, lower(name));

-- Each row holds until the type's next. The first starts on 1900-01-01.
create table leave_terms (
  institution_id uuid not null,
  type_id uuid not null references leave_types on delete cascade,
  starts_on date not null,
  annual_quota numeric(4, 1) not null check (annual_quota >= 0),
  accrual text not null check (accrual in ('yearly', 'monthly')),
  prorated boolean not null,
  carry_over_cap numeric(4, 1) not null check (carry_over_cap >= 0),
  primary key (type_id, starts_on)
);

create table leave_requests (
  id uuid primary key,
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  type_id uuid not null,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  -- Null for whole days.
  half text check (half in ('first', 'second')),
  days numeric(4, 1) not null,
  unpaid_days numeric(4, 1) not null,
  reason text not null,
  state text not null check (state in ('pending', 'approved', 'rejected', 'cancelled')),
  reviewer_id uuid,
  comment text,
  created_at timestamptz not null,
  -- The latest ask to end approved leave on `change_end` or, without that date, to withdraw it.
  change_state text check (change_state in ('pending', 'approved', 'rejected')),
  change_end date check (change_end >= starts_on),
  change_reason text,
  change_comment text,
  change_asked_at timestamptz,
  foreign key (institution_id, type_id) references leave_types (institution_id, id),
  check (half is null or starts_on = ends_on),
  check (change_state <> 'pending' or state = 'approved'),
  constraint leave_requests_overlap exclude using gist (
    employee_id with =,
    daterange(starts_on, ends_on, '[]') with &&,
    int4range(case half when 'second' then 1 else 0 end, case half when 'first' then 1 else 2 end) with &&
  ) where (state in ('pending', 'approved'))
);
create index leave_requests_by_employee on leave_requests (employee_id, starts_on, id);
create index leave_requests_by_start on leave_requests (institution_id, starts_on, id);
create index leave_requests_by_type on leave_requests (type_id);
create index leave_requests_waiting on leave_requests (institution_id, employee_id)
  where state = 'pending' or change_state = 'pending';

-- Approved leave, one row for each half day charged.
create table leave_days (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  date date not null,
  half text not null check (half in ('first', 'second')),
  paid boolean not null,
  primary key (employee_id, date, half)
);
create index leave_days_by_date on leave_days (institution_id, date, employee_id);

-- The stored part of a ledger. Grants, carry-over and lapses are worked out from the type's terms.
-- A request has an entry for each month that it touches, so no entry spans two leave years.
create table leave_entries (
  id uuid primary key default gen_random_uuid(),
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  type_id uuid not null,
  date date not null,
  kind text not null check (kind in ('taken', 'returned', 'adjustment', 'opening')),
  days numeric(6, 1) not null check (days <> 0),
  note text,
  request_id uuid,
  -- The balance that an opening entry was made to reach.
  opening_balance numeric(4, 1),
  created_at timestamptz not null,
  foreign key (institution_id, type_id) references leave_types (institution_id, id),
  check ((request_id is not null) = (kind in ('taken', 'returned'))),
  check ((opening_balance is not null) = (kind = 'opening'))
);
create index leave_entries_by_employee on leave_entries (employee_id, date);
create index leave_entries_by_type on leave_entries (type_id, date);
