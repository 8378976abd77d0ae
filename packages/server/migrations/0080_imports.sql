create table imports (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  file_name text not null,
  -- Dropped once it is imported.
  content bytea,
  heavy boolean not null,
  status text not null default 'checking' check (status in ('checking', 'checked', 'importing', 'done', 'failed')),
  -- Counts the checks and runs asked for, so that an overtaken one saves nothing.
  turn int not null default 1,
  progress real not null default 0,
  settings jsonb not null default '{}',
  report json,
  -- Every problem, note and result, as CSV.
  full_report text,
  failure text,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index on imports (company_id, created_at);
call confine_to_company('imports');

-- An imported address that the map lacks. It becomes a site once someone drops its pin.
create table waiting_sites (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  label text not null,
  address text not null,
  containers jsonb not null default '[]',
  orders jsonb not null default '[]',
  -- Puts those with work first.
  rank int not null generated always as ((containers = '[]' and orders = '[]')::int) stored,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade
);
create index on waiting_sites (company_id, rank, address, id);
create index on waiting_sites (company_id, customer_id);
call confine_to_company('waiting_sites');

-- How a file spelled an address that was corrected when it was pinned, so that the next file finds the same site.
create table site_spellings (
  company_id uuid not null default current_company(),
  site_id uuid not null,
  address text not null,
  primary key (company_id, site_id),
  foreign key (company_id, site_id) references sites on delete cascade
);
call confine_to_company('site_spellings');
