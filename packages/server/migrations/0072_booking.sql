create table booking_settings (
  company_id uuid primary key default current_company() references companies,
  enabled boolean not null,
  -- Names the page, so it is unique on the whole server.
  slug text not null constraint booking_slug_taken unique,
  radius_meters int not null,
  daily_limit int not null,
  lead_days int not null,
  weekdays int[] not null,
  materials text[] not null,
  prepay boolean not null,
  terms text not null
);
call confine_to_company('booking_settings');

create table bookings (
  company_id uuid not null default current_company(),
  order_id uuid not null,
  -- Of the key that opens the booking's own page.
  key_hash text not null unique,
  -- A keyed hash of the network address that it came from, for the daily limit.
  visitor text not null,
  total bigint not null,
  -- The surcharge in that total.
  fuel_percent numeric not null,
  accepted_terms text not null,
  -- Null where no prepayment was asked for.
  pay_by timestamptz,
  payment_id uuid,
  created_at timestamptz not null,
  primary key (company_id, order_id),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, payment_id) references payments on delete set null (payment_id)
);
create index on bookings (company_id, visitor, created_at);
call confine_to_company('bookings');
