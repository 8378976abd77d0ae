create table shifts (
  company_id uuid not null default current_company(),
  -- Made up by the phone, which may end the shift before the server has heard of it.
  id uuid not null,
  user_id uuid not null,
  truck_id uuid not null,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, truck_id) references trucks
);
create unique index shifts_one_open on shifts (company_id, user_id) where ended_at is null;
create index on shifts (company_id, user_id, started_at);
create index on shifts (company_id, truck_id, started_at);
call confine_to_company('shifts');

create table inspections (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  truck_id uuid not null,
  kind text not null check (kind in ('preTrip', 'postTrip')),
  at timestamptz not null,
  -- As the dashboard shows it, in miles or kilometres.
  odometer int,
  safe_to_drive boolean not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, truck_id) references trucks
);
create index on inspections (company_id, at, id);
create index on inspections (company_id, truck_id, at, id);
create index on inspections (company_id, user_id, at);
call confine_to_company('inspections');

create table defects (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  inspection_id uuid not null,
  part text not null,
  note text not null,
  photo_id uuid,
  repair text check (repair in ('repaired', 'notNeeded')),
  repair_note text not null default '',
  repaired_at timestamptz,
  repaired_by uuid,
  primary key (company_id, id),
  check ((repair is null) = (repaired_at is null)),
  foreign key (company_id, inspection_id) references inspections,
  foreign key (company_id, photo_id) references files,
  foreign key (company_id, repaired_by) references users
);
create index on defects (company_id, inspection_id);
create index defects_open on defects (company_id, inspection_id) where repair is null;
call confine_to_company('defects');
