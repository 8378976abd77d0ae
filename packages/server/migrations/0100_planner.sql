create table planner_settings (
  company_id uuid primary key default current_company() references companies,
  day_starts text not null,
  day_ends text not null,
  hourly_cost bigint not null
);
call confine_to_company('planner_settings');

-- One run of the planner. Deleting the row cancels the run.
create table plans (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  date date not null,
  user_id uuid not null,
  truck_id uuid,
  overtime_hours int not null,
  status text not null check (status in ('measuring', 'searching', 'proposed', 'failed', 'accepted')),
  progress real not null default 0,
  -- The run's last sign of life.
  updated_at timestamptz not null,
  -- A fingerprint of the board that the proposal was made from.
  basis text,
  proposal jsonb,
  -- Once accepted, for undo: [{id, facilityId, plannedFacilityId}] as the orders had them.
  replaced_facilities jsonb not null default '[]',
  primary key (company_id, id),
  foreign key (company_id, user_id) references users on delete cascade,
  foreign key (company_id, truck_id) references trucks on delete cascade
);
create index on plans (company_id, date);
call confine_to_company('plans');

-- Drives from one place that have been routed already. A place is named by its coordinates, so a moved pin is a new one.
create table travel_times (
  company_id uuid not null default current_company() references companies,
  -- The map's build, and the height and weight routed for.
  roads text not null,
  origin text not null,
  -- [[destination, seconds, meters, by road]]
  trips json not null,
  updated_at timestamptz not null,
  primary key (company_id, roads, origin)
);
call confine_to_company('travel_times');
