create table vacancies (
  id uuid primary key,
  institution_id uuid not null,
  branch_id uuid not null,
  title text not null,
  department text not null,
  openings int not null check (openings > 0),
  closes date not null,
  state text not null check (state in ('open', 'closed')),
  foreign key (institution_id, branch_id) references branches (institution_id, id)
);
create index vacancies_by_closing on vacancies (institution_id, closes, id);

create table applicants (
  id uuid primary key,
  institution_id uuid not null,
  vacancy_id uuid not null constraint applicants_vacancy references vacancies,
  name text not null,
  contact text not null,
  resume_url text check (resume_url ~* '^https?://'),
  stage text not null
    check (stage in ('applied', 'shortlisted', 'interview', 'offered', 'hired', 'rejected')),
  notes text not null
);
create index applicants_by_name on applicants (vacancy_id, lower(name), id);
