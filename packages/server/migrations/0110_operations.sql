-- These concern the whole server, so company work cannot read them.

create table processes (
  id uuid primary key,
  -- Tells whether two processes hold the same secret, without giving it away.
  secret_check text not null,
  -- The name under which it locks jobs, if it runs them.
  job_runner text,
  seen_at timestamptz not null default now()
);

create table backups (
  name text primary key,
  reason text not null check (reason in ('nightly', 'asked', 'upgrade', 'restore')),
  made_at timestamptz not null,
  bytes bigint not null default 0,
  error text
);
