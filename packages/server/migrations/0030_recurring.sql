create table recurring_services (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  site_id uuid not null,
  service_type text not null check (service_type in ('swap', 'dumpAndReturn')),
  size int not null,
  material text not null,
  "window" text not null default 'any' check ("window" in ('am', 'pm', 'any')),
  po_number text not null default '',
  notes text not null default '',
  truck_id uuid,
  pattern jsonb not null,
  starts_on date not null,
  ends_on date,
  -- [{from, to}]
  pauses jsonb not null default '[]',
  on_holiday text not null default 'next' check (on_holiday in ('next', 'previous', 'skip', 'keep')),
  -- Why its orders are not being made.
  problem text,
  version int not null default 1,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade,
  foreign key (company_id, site_id) references sites on delete cascade,
  foreign key (company_id, truck_id) references trucks on delete set null (truck_id)
);
create index on recurring_services (company_id, created_at, id);
create index on recurring_services (company_id, customer_id);
create index on recurring_services (company_id, site_id);
call confine_to_company('recurring_services');

-- A visit outlives its order, so one that the office moved, cancelled or deleted is not made again.
create table recurring_visits (
  company_id uuid not null default current_company(),
  service_id uuid not null,
  -- The pattern's own day, and the day for which the order was made: a holiday sets them apart.
  due_on date not null,
  date date not null,
  order_id uuid,
  primary key (company_id, service_id, due_on),
  foreign key (company_id, service_id) references recurring_services on delete cascade,
  foreign key (company_id, order_id) references orders on delete set null (order_id)
);
create index on recurring_visits (company_id, order_id);
call confine_to_company('recurring_visits');

create table holidays (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  date date not null,
  name text not null,
  yearly boolean not null,
  primary key (company_id, id),
  constraint holidays_one_a_day unique (company_id, date)
);
call confine_to_company('holidays');
