-- All of a company's work runs as haulyard_tenant, which row-level security always binds. haulyard_owner stands for
-- the user in DATABASE_URL, so that a backup restores under another user's name.
do $$
declare
  name text;
begin
  foreach name in array '{haulyard_tenant, haulyard_owner}'::text[] loop
    begin
      if not exists (select from pg_roles where rolname = name) then
        execute format('create role %I nologin nobypassrls', name);
      end if;
      if not pg_has_role(name, 'usage') then
        execute format('grant %I to %I', name, current_user);
      end if;
    exception
      -- Roles belong to the cluster, so another database's migration may have made it just now.
      when unique_violation or duplicate_object then null;
    end;
  end loop;
end $$;

grant usage on schema public to haulyard_tenant;

-- The setting reads '' once a transaction that set it has ended.
create function current_company() returns uuid language sql stable parallel safe
return nullif(current_setting('haulyard.company', true), '')::uuid;

-- Confines the tenant role to one company's rows. The owner, which finds the company behind a credential, sees all.
create procedure confine_to_company(target regclass, company_column text default 'company_id') language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', target);
  execute format('create policy tenant on %s to haulyard_tenant using (%I = current_company())', target, company_column);
  execute format('create policy owner on %s to haulyard_owner using (true)', target);
  execute format('grant select, insert, update, delete on %s to haulyard_tenant', target);
end $$;

-- Lets the tenant role add a job inside its own transaction, with no other access to the queue.
create function enqueue_job(name text, payload json, queue text, run_at timestamptz, attempts int, key text)
returns void language plpgsql security definer set search_path = public as $$
begin
  perform graphile_worker.add_job(
    name, json_build_object('companyId', current_company(), 'payload', payload), queue, run_at, attempts, key
  );
end $$;

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null,
  timezone text not null,
  currency text not null,
  ton_unit text not null check (ton_unit in ('shortTon', 'tonne')),
  phone text not null default '',
  email text not null default '',
  address text not null default '',
  logo_file_id uuid,
  yard jsonb,
  sizes int[] not null default '{}',
  materials text[] not null,
  diversion_materials text[] not null,
  numbers_containers boolean not null default true,
  tax_rate numeric not null default 0 check (tax_rate between 0 and 100),
  terms_days int not null default 30,
  auto_send boolean not null default true,
  handling_minutes int not null default 10,
  tipping_minutes int not null default 20,
  checklist_hidden boolean not null default false,
  -- The first company on a server. Its admins operate the server.
  operates_server boolean not null default false,
  version int not null default 1,
  created_at timestamptz not null default now()
);
create unique index companies_one_operator on companies (operates_server) where operates_server;
call confine_to_company('companies', 'id');

create table users (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  auth_id uuid not null unique default gen_random_uuid(),
  role text not null check (role in ('admin', 'dispatcher', 'driver', 'customer')),
  customer_id uuid,
  name text not null,
  email text not null constraint users_email_taken unique,
  phone text not null default '',
  password_hash text not null,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  check ((role = 'customer') = (customer_id is not null))
);
create index on users (company_id, customer_id);
call confine_to_company('users');

create table sessions (
  company_id uuid not null default current_company(),
  id uuid not null unique default gen_random_uuid(),
  user_id uuid not null,
  -- How often the refresh token has been rotated.
  generation int not null default 0,
  expires_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on sessions (company_id, user_id);
call confine_to_company('sessions');

create table invites (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  code_hash text not null unique,
  role text not null check (role in ('admin', 'dispatcher', 'driver', 'customer')),
  customer_id uuid,
  truck_id uuid,
  name text not null,
  email text,
  expires_at timestamptz not null,
  primary key (company_id, id)
);
call confine_to_company('invites');

create table password_resets (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  code_hash text not null unique,
  expires_at timestamptz not null,
  primary key (company_id, code_hash),
  foreign key (company_id, user_id) references users
);
call confine_to_company('password_resets');

-- Server-wide, since a guess may name an address that has no account.
create table sign_in_tries (
  guesser text primary key,
  tries int not null,
  since timestamptz not null
);

create table idempotency_keys (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  -- Encrypted, since a reply may hold a credential that is otherwise kept only as a hash.
  sealed_reply text,
  created_at timestamptz not null default now(),
  primary key (company_id, user_id, key),
  foreign key (company_id, user_id) references users
);
create index on idempotency_keys (created_at);
call confine_to_company('idempotency_keys');

create table counters (
  company_id uuid not null default current_company() references companies,
  name text not null,
  value bigint not null,
  primary key (company_id, name)
);
call confine_to_company('counters');

create table files (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  content_type text not null,
  bytes bigint not null,
  -- Who may read it besides the office: its sender, whoever may see its order, its customer, or all of these roles.
  user_id uuid,
  order_id uuid,
  customer_id uuid,
  shared_with text[] not null default '{}',
  -- Keeps a file of an order from that order's customer.
  staff_only boolean not null default false,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on files (company_id, order_id);
call confine_to_company('files');
alter table companies add foreign key (id, logo_file_id) references files;

create table mails (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  recipients text[] not null,
  subject text not null,
  -- Encrypted, since links in it may open an account, an invoice or a truck's position.
  content text not null,
  carries_credential boolean not null,
  -- What it is about, such as an invoice or an order.
  about_id uuid,
  status text not null check (status in ('queued', 'sent', 'failed', 'notDelivered')),
  error text,
  created_at timestamptz not null,
  sent_at timestamptz,
  primary key (company_id, id)
);
create index on mails (company_id, created_at, id);
create index on mails (company_id, about_id);
call confine_to_company('mails');

create table audit_entries (
  company_id uuid not null default current_company() references companies,
  id bigint generated always as identity,
  at timestamptz not null,
  user_id uuid,
  record_table text not null,
  record_id uuid not null,
  summary text not null,
  changes jsonb not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index on audit_entries (company_id, record_id, id);
call confine_to_company('audit_entries');
revoke update, delete on audit_entries from haulyard_tenant;

create table alerts (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  subject_id uuid not null,
  title text not null,
  detail text not null,
  -- The screen on which to deal with it.
  link text not null,
  raised_at timestamptz not null,
  resolved_at timestamptz,
  primary key (company_id, id)
);
create unique index alerts_one_open on alerts (company_id, kind, subject_id) where resolved_at is null;
create index on alerts (company_id, raised_at, id);
call confine_to_company('alerts');
