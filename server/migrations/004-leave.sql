-- Approved leave, one row for each half day charged.
create table leave_days (
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  date date not null,
  half text not null check (half in ('first', 'second')),
  paid boolean not null,
  primary key (employee_id, date, half)
);
create index leave_days_by_date on leave_days (institution_id, date);
