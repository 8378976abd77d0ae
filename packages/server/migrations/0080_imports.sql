create table imports (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  file_name text not null,
  heavy boolean not null,
  status text not null default 'checking' check (status in ('checking', 'checked', 'importing', 'done', 'failed')),
  -- Counts the checks and runs asked for, so that an overtaken one saves nothing.
  turn int not null default 1,
  progress real not null default 0,
  settings jsonb not null default '{}',
  report json,
  failure text,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index on imports (company_id, created_at);
call confine_to_company('imports');

-- An import's large parts, kept apart from the row that is read at every step of its progress.
create table import_files (
  company_id uuid not null default current_company(),
  import_id uuid not null,
  -- Dropped once it is imported.
  content bytea,
  -- Every problem, note and result, as CSV.
  full_report text,
  -- What the map said of each address, which is most of a check's work and need not be asked again.
  lookups json not null default '[]',
  primary key (company_id, import_id),
  foreign key (company_id, import_id) references imports on delete cascade
);
call confine_to_company('import_files');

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

-- Until a table is analysed, PostgreSQL takes a new company to have next to no rows in it, and may check each foreign key
-- through any index that starts with company_id, reading all of them. Autovacuum cannot see an open transaction's rows,
-- so this analyses each table that it has filled, once: the lock that ANALYZE takes is the record of that.
create procedure analyze_filled_tables() language plpgsql security definer set search_path = public as $$
declare
  filled regclass;
begin
  for filled in
    select relation from pg_locks where pid = pg_backend_pid() and pg_stat_get_xact_tuples_inserted(relation) >= 1000
    group by relation having not bool_or(mode = 'ShareUpdateExclusiveLock')
    intersect select oid from pg_class where relrowsecurity
  loop
    execute format('analyze (skip_locked) %s', filled);
  end loop;
end $$;
