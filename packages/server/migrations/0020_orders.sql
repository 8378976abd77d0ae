-- A container on a site, from its delivery to its pickup.
create table rentals (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  site_id uuid not null,
  size int not null,
  material text not null,
  po_number text not null default '',
  status text not null check (status in ('booked', 'active', 'ended', 'cancelled')),
  container_id uuid,
  -- Frozen at booking: the rent, and the customer's prices for this size, which its swaps and pickup are quoted from.
  included_days int not null default 0,
  daily_rent bigint not null default 0,
  prices jsonb not null default '[]',
  started_on date,
  ended_on date,
  version int not null default 1,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, container_id) references containers
);
create index on rentals (company_id, status, started_on, id);
create index on rentals (company_id, status, ended_on, id);
create index on rentals (company_id, container_id);
create index on rentals (company_id, site_id, status);
create index on rentals (company_id, customer_id, status, ended_on, id);
call confine_to_company('rentals');

create table orders (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  number int not null,
  customer_id uuid not null,
  site_id uuid not null,
  rental_id uuid,
  service_type text not null check (service_type in ('delivery', 'swap', 'pickup', 'dumpAndReturn')),
  size int not null,
  material text not null,
  -- The day on which it is to be done.
  requested_date date not null,
  -- The day that the customer asked for, which stays when the hauler moves the job. Rent can end on it.
  asked_for date not null,
  "window" text not null check ("window" in ('am', 'pm', 'any')),
  status text not null check (
    status in ('requested', 'scheduled', 'assigned', 'enRoute', 'onSite', 'completed', 'failed', 'cancelled')
  ),
  truck_id uuid,
  sequence int,
  -- While it is on this truck, the planner leaves it there.
  pinned_to uuid,
  -- Where dispatch means the load to go. The planner may change it only while it is the planner's own choice.
  facility_id uuid,
  planned_facility_id uuid,
  container_id uuid,
  po_number text not null default '',
  notes text not null default '',
  -- The price frozen at booking. Null where the list had none.
  quote jsonb,
  eta_at timestamptz,
  eta_source text check (eta_source in ('road', 'straightLine')),
  started_at timestamptz,
  arrived_at timestamptz,
  ended_at timestamptz,
  version int not null default 1,
  created_by uuid,
  created_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, number),
  check (status not in ('assigned', 'enRoute', 'onSite') or truck_id is not null),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, rental_id) references rentals,
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, facility_id) references facilities,
  foreign key (company_id, container_id) references containers,
  foreign key (company_id, created_by) references users
);
create index on orders (company_id, requested_date, number);
create index on orders (company_id, status, requested_date, number);
create index on orders (company_id, customer_id, requested_date, number);
create index on orders (company_id, truck_id, requested_date, number);
create index on orders (company_id, site_id, requested_date, number);
create index on orders (company_id, rental_id);
call confine_to_company('orders');

alter table files add foreign key (company_id, order_id) references orders on delete cascade;

-- Every driver who has ever had a stop. Their phone may still hold work for it.
create table order_drivers (
  company_id uuid not null default current_company(),
  order_id uuid not null,
  driver_id uuid not null,
  primary key (company_id, order_id, driver_id),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, driver_id) references users
);
call confine_to_company('order_drivers');

create table status_events (
  company_id uuid not null default current_company(),
  id bigint generated always as identity,
  order_id uuid not null,
  "from" text,
  "to" text not null,
  reason text not null default '',
  by_user_id uuid,
  at timestamptz not null,
  primary key (company_id, order_id, id),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, by_user_id) references users
);
call confine_to_company('status_events');

-- One report of one attempt at a stop. An order may have several, and at most one accepted completion.
create table stop_results (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  order_id uuid not null,
  outcome text not null check (outcome in ('completed', 'failed')),
  -- Only an accepted report moves containers, bills and counts.
  standing text not null check (standing in ('accepted', 'held', 'duplicate', 'dismissed')),
  completed_at timestamptz not null,
  user_id uuid,
  truck_id uuid,
  driver_id uuid,
  dropped_code text,
  collected_code text,
  material text not null,
  photo_ids uuid[] not null default '{}',
  signature_id uuid,
  -- [{itemId, quantity}]
  extras jsonb not null default '[]',
  notes text not null default '',
  fail_reason text,
  -- The ticket that came with a report which is not accepted, kept until dispatch settles it.
  held_ticket jsonb,
  awaits_ticket boolean not null default false,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, user_id) references users,
  foreign key (company_id, driver_id) references users,
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, signature_id) references files
);
create index on stop_results (company_id, order_id);
create unique index stop_results_one_completion on stop_results (company_id, order_id)
  where outcome = 'completed' and standing = 'accepted';
create index on stop_results (company_id, completed_at) where standing = 'held';
create index on stop_results (company_id, driver_id) where awaits_ticket;
call confine_to_company('stop_results');

create table tickets (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  order_id uuid not null,
  facility_id uuid,
  disposal_site text not null,
  number text not null default '',
  material text not null,
  -- As printed on the ticket, in its own unit.
  gross numeric,
  tare numeric,
  net numeric not null check (net >= 0),
  unit text not null check (unit in ('lb', 'kg', 'shortTon', 'tonne')),
  net_kg numeric not null,
  -- What the facility charged, at its rate when the ticket was recorded. Null where it has none.
  cost bigint,
  photo_id uuid,
  tipped_at timestamptz not null,
  version int not null default 1,
  primary key (company_id, id),
  unique (company_id, order_id),
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, facility_id) references facilities,
  foreign key (company_id, photo_id) references files
);
create index on tickets (company_id, number);
create index on tickets (company_id, facility_id, tipped_at);
call confine_to_company('tickets');

create table container_moves (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  container_id uuid not null,
  kind text not null check (kind in ('dropped', 'collected', 'tipped', 'corrected')),
  -- Where it was afterwards.
  status text not null,
  site_id uuid,
  truck_id uuid,
  order_id uuid,
  user_id uuid,
  at timestamptz not null,
  -- Orders moves that share a moment.
  position bigint generated always as identity,
  -- How it disagreed with the records, until the office settles it.
  mismatch text,
  settled_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, container_id) references containers on delete cascade,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, user_id) references users
);
create index on container_moves (company_id, container_id, at, position);
create index on container_moves (company_id, order_id);
create index on container_moves (company_id, at) where mismatch is not null and settled_at is null;
call confine_to_company('container_moves');
