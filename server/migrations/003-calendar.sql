-- Each row holds until the branch's next. The first starts on 1900-01-01.
create table branch_terms (
  institution_id uuid not null,
  branch_id uuid not null,
  starts_on date not null,
  lat double precision not null,
  lng double precision not null,
  radius_m int not null check (radius_m > 0),
  work_start text not null,
  work_end text,
  grace_min int not null check (grace_min >= 0),
  week real[] not null check (cardinality(week) = 7 and week <@ '{0,0.5,1}'),
  weekday_offs jsonb not null,
  primary key (branch_id, starts_on),
  foreign key (institution_id, branch_id) references branches (institution_id, id),
  constraint branch_terms_hours check (work_end > work_start)
);

create table holidays (
  id uuid primary key,
  institution_id uuid not null references institutions,
  branch_id uuid,
  name text not null,
  kind text not null check (kind in ('holiday', 'vacation', 'makeup')),
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  foreign key (institution_id, branch_id) references branches (institution_id, id)
);
create unique index holidays_once
  on holidays (institution_id, starts_on, ends_on, branch_id, lower(name)) nulls not distinct;
