create table notices (
  id uuid primary key,
  institution_id uuid not null references institutions,
  -- Null for every branch.
  branch_id uuid,
  audience text not null check (audience in ('all', 'branch', 'teachers', 'students')),
  title text not null,
  body text not null,
  author_name text not null,
  created_at timestamptz not null,
  edited boolean not null default false,
  foreign key (institution_id, branch_id) references branches (institution_id, id),
  constraint notices_name_a_branch check (audience <> 'branch' or branch_id is not null)
);
create index notices_by_time on notices (institution_id, created_at, id);
