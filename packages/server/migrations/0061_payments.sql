create table payments (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  -- The first of its payment_targets.
  invoice_id uuid,
  amount bigint not null check (amount > 0),
  -- Refunded, bounced or disputed.
  returned bigint not null default 0,
  -- Neither returned nor allocated: credit on account.
  unapplied bigint not null default 0 check (unapplied >= 0),
  status text not null check (status in ('started', 'abandoned', 'pending', 'confirmed', 'failed', 'refunded')),
  method text not null check (method in ('cheque', 'transfer', 'cash', 'card', 'bankDebit', 'other')),
  source text not null check (source in ('office', 'accounting', 'bundled', 'stripe')),
  provider_payment_id text,
  -- The provider's hosted page, and a fingerprint of what it was asked for. For a saved method, the provider's customer.
  request_hash text,
  authorisation_id text,
  sealed_url text,
  reference text not null default '',
  failure text,
  date date not null,
  position bigint generated always as identity,
  created_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, source, provider_payment_id),
  check (returned between 0 and amount - unapplied),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, invoice_id) references invoices
);
create index on payments (company_id, date, position);
create index on payments (company_id, status, date, position);
create index on payments (company_id, customer_id, date, position);
create index on payments (company_id, customer_id) where unapplied > 0;
create index on payments (company_id, customer_id) where status = 'started';
create index on payments (company_id, invoice_id);
call confine_to_company('payments');

-- What a payment was meant for. What it does pay is in allocations.
create table payment_targets (
  company_id uuid not null default current_company(),
  payment_id uuid not null,
  invoice_id uuid not null,
  amount bigint not null,
  position int not null,
  primary key (company_id, payment_id, invoice_id),
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, invoice_id) references invoices
);
create index on payment_targets (company_id, invoice_id);
call confine_to_company('payment_targets');

create table payment_returns (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  payment_id uuid not null,
  kind text not null check (kind in ('refund', 'bounce', 'dispute')),
  status text not null check (status in ('pending', 'done', 'undone')),
  amount bigint not null check (amount >= 0),
  reason text not null,
  provider_id text,
  date date not null,
  position bigint generated always as identity,
  primary key (company_id, id),
  unique (company_id, provider_id),
  foreign key (company_id, payment_id) references payments
);
create index on payment_returns (company_id, payment_id);
call confine_to_company('payment_returns');

-- Part of a payment, or of a credit, set against an invoice.
create table allocations (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  invoice_id uuid not null,
  payment_id uuid,
  credit_id uuid,
  amount bigint not null check (amount > 0),
  date date not null,
  position bigint generated always as identity,
  primary key (company_id, id),
  unique nulls not distinct (company_id, invoice_id, payment_id, credit_id),
  check (num_nonnulls(payment_id, credit_id) = 1),
  foreign key (company_id, invoice_id) references invoices,
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, credit_id) references invoices
);
create index on allocations (company_id, payment_id);
create index on allocations (company_id, credit_id) where credit_id is not null;
call confine_to_company('allocations');

-- Every change of what a customer owes. Entries are only ever added, or moved when two customers are merged.
create table ledger_entries (
  company_id uuid not null default current_company(),
  id bigint generated always as identity,
  customer_id uuid not null,
  kind text not null check (kind in ('issue', 'void', 'payment', 'return', 'returnUndone')),
  date date not null,
  label text not null,
  -- Positive where the customer owes more.
  amount bigint not null,
  invoice_id uuid,
  payment_id uuid,
  return_id uuid,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, invoice_id) references invoices,
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, return_id) references payment_returns
);
create unique index ledger_entries_once on ledger_entries (company_id, invoice_id, payment_id, return_id, kind) nulls not distinct;
create index on ledger_entries (company_id, customer_id, date, id) include (amount);
create index on ledger_entries (company_id, date, id) include (amount);
call confine_to_company('ledger_entries');
revoke update, delete on ledger_entries from haulyard_tenant;
grant update (customer_id) on ledger_entries to haulyard_tenant;

create table stripe_accounts (
  company_id uuid primary key default current_company() references companies,
  sealed_account text not null
);
call confine_to_company('stripe_accounts');

create table saved_methods (
  company_id uuid not null default current_company(),
  customer_id uuid not null,
  provider_customer_id text not null,
  provider_method_id text not null,
  method text not null,
  label text not null,
  saved_at timestamptz not null,
  -- {userId, name, at, wording}: the consent. Null while autopay is off.
  autopay jsonb,
  primary key (company_id, customer_id),
  foreign key (company_id, customer_id) references customers on delete cascade
);
call confine_to_company('saved_methods');
