create table customers (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  sort_name text not null generated always as (lower(name)) stored,
  billing_email text,
  billing_address text not null default '',
  phone text not null default '',
  -- Null follows the company's terms.
  terms_days int,
  tax_exempt boolean not null default false,
  credit_hold boolean not null default false,
  requires_po boolean not null default false,
  notes text not null default '',
  accounting_ref text,
  payment_mandate_id text,
  archived boolean not null default false,
  version int not null default 1,
  created_at timestamptz not null default now(),
  primary key (company_id, id)
);
create index on customers (company_id, name, id);
create index on customers (company_id, archived, sort_name, id);
create index on customers (company_id, sort_name, id) where credit_hold;
call confine_to_company('customers');

create table contacts (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  name text not null,
  email text,
  phone text not null default '',
  version int not null default 1,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade
);
create index on contacts (company_id, customer_id);
call confine_to_company('contacts');

create table sites (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  label text not null default '',
  address text not null,
  lat double precision not null,
  lon double precision not null,
  contact_name text not null default '',
  contact_phone text not null default '',
  gate_notes text not null default '',
  placement_notes text not null default '',
  archived boolean not null default false,
  version int not null default 1,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade
);
create index on sites (company_id, customer_id);
call confine_to_company('sites');

-- The company's price list (no customer), and each customer's overrides.
create table prices (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  customer_id uuid,
  service_type text not null check (service_type in ('delivery', 'swap', 'pickup', 'dumpAndReturn')),
  size int not null,
  -- Null is any material.
  material text,
  price bigint not null check (price >= 0),
  included_tons numeric not null default 0,
  overage_per_ton bigint not null default 0,
  included_days int not null default 0,
  daily_rent bigint not null default 0,
  version int not null default 1,
  primary key (company_id, id),
  constraint prices_one_row unique nulls not distinct (company_id, customer_id, service_type, size, material),
  foreign key (company_id, customer_id) references customers on delete cascade
);
call confine_to_company('prices');

create table trucks (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  plate text not null default '',
  gps_source text not null default 'builtin' check (gps_source in ('builtin', 'external')),
  external_device_id text,
  -- The usual driver; truck_days overrides it for a date.
  driver_id uuid,
  height_meters double precision not null default 4.11,
  weight_kg int not null default 27216,
  -- The container sizes it can carry. Empty is all.
  sizes int[] not null default '{}',
  archived boolean not null default false,
  version int not null default 1,
  primary key (company_id, id),
  foreign key (company_id, driver_id) references users
);
call confine_to_company('trucks');

create table truck_days (
  company_id uuid not null default current_company(),
  truck_id uuid not null,
  date date not null,
  -- Null is nobody, even if the truck has a usual driver.
  driver_id uuid,
  primary key (company_id, date, truck_id),
  foreign key (company_id, truck_id) references trucks on delete cascade,
  foreign key (company_id, driver_id) references users
);
call confine_to_company('truck_days');

create function driver_on(truck uuid, day date) returns uuid language sql stable
return (
  select case when d.truck_id is null then t.driver_id else d.driver_id end
  from trucks t left join truck_days d on d.company_id = t.company_id and d.truck_id = t.id and d.date = day
  where t.id = truck
);

create table facilities (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  kind text not null check (kind in ('landfill', 'transferStation', 'recycler', 'sorter')),
  address text not null,
  lat double precision not null,
  lon double precision not null,
  -- [{material, perTon, minimum}]: what it takes, and at what price. Empty takes anything, at an unknown price.
  rates jsonb not null default '[]',
  -- [{weekday, opens, closes}]. Empty is always open.
  hours jsonb not null default '[]',
  -- What a sorter reports as diverted from mixed loads, and how many of those points are landfill cover.
  diversion_pct numeric,
  cover_pct numeric,
  archived boolean not null default false,
  version int not null default 1,
  primary key (company_id, id)
);
call confine_to_company('facilities');

-- Where a container is now. container_moves is the ledger behind it.
create table containers (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  code text not null,
  -- Puts 9 before 10.
  sort_code text not null generated always as (lpad(code, 30, '0')) stored,
  size int not null,
  status text not null default 'inYard' check (status in ('inYard', 'deployed', 'inTransit', 'maintenance')),
  site_id uuid,
  truck_id uuid,
  -- Collected, and not yet tipped.
  loaded boolean not null default false,
  moved_at timestamptz,
  notes text not null default '',
  archived boolean not null default false,
  version int not null default 1,
  primary key (company_id, id),
  constraint containers_code_taken unique (company_id, code),
  check ((status = 'deployed') = (site_id is not null)),
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, truck_id) references trucks
);
create index on containers (company_id, site_id);
create index on containers (company_id, archived, sort_code, id);
call confine_to_company('containers');

-- How many containers a hauler owns, where they carry no numbers.
create table container_counts (
  company_id uuid not null default current_company() references companies,
  size int not null,
  owned int not null check (owned >= 0),
  primary key (company_id, size)
);
call confine_to_company('container_counts');

alter table users add foreign key (company_id, customer_id) references customers;
alter table invites add foreign key (company_id, customer_id) references customers on delete cascade;
alter table invites add foreign key (company_id, truck_id) references trucks on delete set null (truck_id);
alter table files add foreign key (company_id, customer_id) references customers on delete cascade;
