-- It outlives a disconnection, so that reconnecting carries on where it stopped.
create table accounting_connections (
  company_id uuid primary key default current_company() references companies,
  realm_id text not null,
  name text not null default '',
  status text not null check (status in ('connected', 'expired', 'disconnected')),
  -- Null until it is set up, and until then nothing is sent.
  settings jsonb,
  set_up_at timestamptz,
  -- Changes in QuickBooks have been read up to here, by its clock.
  read_until timestamptz,
  wants_changes boolean not null default false,
  synced_at timestamptz,
  -- Why its changes could not be read.
  failure text,
  -- Calls in a row that got no answer, and when to try next.
  misses int not null default 0,
  retry_at timestamptz
);
call confine_to_company('accounting_connections');

-- Apart from the connection, since its row stays locked during a refresh.
create table accounting_tokens (
  company_id uuid primary key default current_company() references accounting_connections on delete cascade,
  sealed_tokens text not null
);
call confine_to_company('accounting_tokens');

-- The OAuth state of a connection that an admin has begun.
create table accounting_sign_ins (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  state_hash text not null unique,
  in_app boolean not null,
  expires_at timestamptz not null,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users
);
call confine_to_company('accounting_sign_ins');

-- How each of our records stands in QuickBooks. Those that are pending are the queue.
create table accounting_syncs (
  company_id uuid not null default current_company() references accounting_connections on delete cascade,
  kind text not null check (kind in ('customer', 'invoice', 'creditUse', 'payment')),
  record_id uuid not null,
  state text not null default 'pending' check (state in ('pending', 'synced', 'error')),
  error text,
  fix text,
  -- Counts the record's changes, so that one made during its sync is sent too.
  turn int not null default 1,
  misses int not null default 0,
  position bigint generated always as identity,
  remote_id text,
  -- Stored before a create is sent, and kept until its outcome is known.
  request_seed text,
  -- The fields as they were last sent. For a payment entered in QuickBooks, as they were last read.
  sent text,
  -- The bookkeeper has taken it over, so it is no longer sent or compared.
  kept_by_hand boolean not null default false,
  -- A name that a person chose for a customer whose own QuickBooks refuses.
  name text,
  primary key (company_id, record_id, kind)
);
create index on accounting_syncs (company_id, state, misses, position);
create index on accounting_syncs (company_id, remote_id);
call confine_to_company('accounting_syncs');

create function show_sync_on_invoice() returns trigger language plpgsql as $$
declare
  sync constant accounting_syncs := coalesce(new, old);
begin
  update invoices set accounting_id = new.remote_id, sync_state = new.state, sync_error = new.error
  where company_id = sync.company_id and id = sync.record_id and sync.kind = 'invoice';
  return null;
end $$;
create trigger shown after insert or delete or update of state, error, remote_id on accounting_syncs
for each row execute function show_sync_on_invoice();
create index on customers (company_id, accounting_ref) where accounting_ref is not null;
