-- A class comes into being when its first student is entered.
create table classes (
  id uuid primary key default gen_random_uuid(),
  institution_id uuid not null,
  branch_id uuid not null,
  name text not null,
  -- The name folded, with its numbers padded, so that "Grade 2" comes before "Grade 10".
  name_key text collate "C" not null,
  constraint classes_name_key unique (branch_id, name_key),
  unique (id, branch_id),
  foreign key (institution_id, branch_id) references branches (institution_id, id)
);
create index classes_by_name on classes (institution_id, name_key, id);

create table class_teachers (
  institution_id uuid not null,
  class_id uuid not null references classes on delete cascade,
  employee_id uuid not null references employees on delete cascade,
  primary key (class_id, employee_id)
);
create index class_teachers_by_employee on class_teachers (employee_id);

create table students (
  id uuid primary key,
  institution_id uuid not null,
  branch_id uuid not null,
  class_id uuid not null,
  -- Only a student with an e-mail has an account.
  user_id uuid unique references users on delete set null,
  name text not null,
  roll_no text not null,
  archived boolean not null default false,
  search_text text not null,
  foreign key (class_id, branch_id) references classes (id, branch_id),
  -- Checked at the end of a statement, so that one import can swap two roll numbers.
  constraint students_roll_no_key
    exclude (class_id with =, lower(roll_no) with =) where (not archived) deferrable
);
create index students_by_name on students (institution_id, lower(name), id) where not archived;
create index students_by_branch on students (branch_id, lower(name), id) where not archived;
create index students_by_text on students using gin (search_text gin_trgm_ops) where not archived;

-- The latest save of a class's attendance for a date.
create table roll_calls (
  institution_id uuid not null,
  class_id uuid not null references classes on delete cascade,
  date date not null,
  revision uuid not null,
  marked_by uuid not null,
  marked_at timestamptz not null,
  primary key (class_id, date)
);

-- marked_by has no foreign key: a mark outlives the teacher who made it.
create table student_attendance (
  id uuid not null default gen_random_uuid(),
  institution_id uuid not null,
  student_id uuid not null references students,
  date date not null,
  present boolean not null,
  marked_by uuid not null,
  primary key (student_id, date)
);
