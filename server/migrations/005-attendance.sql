create table attendance (
  id uuid primary key,
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  date date not null,
  status text not null
    check (status in ('present', 'late', 'absent', 'on_leave', 'holiday', 'outside')),
  corrected boolean not null default false,
  -- The evidence below is never changed by leave or a correction.
  judged_status text check (judged_status in ('present', 'late', 'outside')),
  check_in timestamptz,
  in_lat double precision,
  in_lng double precision,
  in_accuracy_m double precision,
  in_device_time timestamptz,
  distance_m int,
  check_out timestamptz,
  out_attempt_id uuid,
  out_distance_m int,
  unique (employee_id, date),
  check (check_out is null or check_in is not null)
);
create index attendance_by_date on attendance (institution_id, date);

create table corrections (
  id uuid primary key,
  institution_id uuid not null,
  employee_id uuid not null references employees on delete cascade,
  date date not null,
  reason text not null,
  state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
  reviewer_id uuid,
  comment text,
  created_at timestamptz not null
);
create unique index corrections_one_pending on corrections (employee_id, date)
  where state = 'pending';
