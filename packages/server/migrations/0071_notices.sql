-- Which notices go to a customer's own address and number, and to each contact's. Texts are for those who ask.
alter table customers
  add mail_notices text[] not null default '{confirmed,onTheWay,done}',
  add sms_notices text[] not null default '{}';
alter table contacts
  add mail_notices text[] not null default '{confirmed,onTheWay,done}',
  add sms_notices text[] not null default '{}';

create table notices (
  company_id uuid not null default current_company(),
  id bigint generated always as identity,
  customer_id uuid not null,
  order_id uuid not null,
  kind text not null,
  -- The order's date and window at the time.
  requested_date date not null,
  "window" text not null,
  by_user_id uuid,
  at timestamptz not null,
  -- Whether it also goes by mail and text. Null is the app alone.
  delivery text check (delivery in ('waiting', 'sent')),
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade,
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, by_user_id) references users
);
create index on notices (company_id, customer_id, id);
create index on notices (company_id, customer_id) where delivery = 'waiting';
create index on notices (company_id, order_id, id);
call confine_to_company('notices');

create table notice_reads (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  last_id bigint not null,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users
);
call confine_to_company('notice_reads');

create table twilio_accounts (
  company_id uuid primary key default current_company() references companies,
  account_sid text not null,
  sealed_token text not null,
  -- A phone number, or a Messaging Service's id.
  sender text not null
);
call confine_to_company('twilio_accounts');

create table texts (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  phone text not null,
  subject text not null,
  -- Encrypted, since a link in it may show a truck's position.
  sealed_body text not null,
  status text not null check (status in ('queued', 'sending', 'sent', 'delivered', 'failed')),
  error text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (company_id, id)
);
create index on texts (company_id, created_at, id);
call confine_to_company('texts');

create table sms_opt_outs (
  company_id uuid not null default current_company() references companies,
  phone text not null,
  primary key (company_id, phone)
);
call confine_to_company('sms_opt_outs');
