-- What differs from the defaults, which the application knows.
create table report_settings (
  company_id uuid primary key default current_company() references companies,
  settings jsonb not null
);
call confine_to_company('report_settings');

-- One row for each accepted report of a stop, with that day's charges for its order, and one for each other charge.
-- These rows are rebuilt a day at a time from the records. They have no foreign keys, so that counting locks no record.
create table report_work (
  company_id uuid not null default current_company(),
  date date not null,
  position int not null,
  size int,
  truck_id uuid,
  driver_id uuid,
  fail_reason text,
  -- Null where there was no load.
  material text,
  facility_id uuid,
  entries int not null,
  jobs int not null,
  unpriced int not null,
  on_time int not null,
  failures int not null,
  timed_minutes int not null,
  untimed int not null,
  later_tips int not null,
  site_seconds int not null,
  site_visits int not null,
  loads int not null,
  unweighed int not null,
  uncosted int not null,
  revenue bigint not null,
  drafted bigint not null,
  tipping bigint not null,
  kg numeric not null,
  costed_kg numeric not null
);

-- Each day's work summed five ways: by size, truck, driver, reason, and load (its material and facility).
create table report_days (
  like report_work including defaults,
  summed_by text not null,
  primary key (company_id, summed_by, date, position)
);
call confine_to_company('report_days');

alter table report_work
  add customer_id uuid not null,
  add site_id uuid,
  add order_id uuid,
  add invoice_id uuid,
  add primary key (company_id, date, position);
create index on report_work (company_id, customer_id, date);
call confine_to_company('report_work');

-- The time zone in which the days were counted. In any other, all of them are stale.
create table report_zones (
  company_id uuid primary key default current_company() references companies,
  timezone text not null
);
call confine_to_company('report_zones');

-- Days to count again, by date or by a moment within them. Writers only append, so none waits for another.
create table report_marks (
  company_id uuid not null default current_company(),
  date date,
  at timestamptz,
  check ((date is null) <> (at is null))
);
create index on report_marks (company_id, date);
call confine_to_company('report_marks');

create index on stop_results (company_id, completed_at) where standing = 'accepted';
create index on invoice_lines (company_id, service_date);

create function mark_order_days() returns trigger language plpgsql as $$
declare
  changed record;
  subject uuid;
begin
  if tg_op = 'DELETE' then changed := old; else changed := new; end if;
  if tg_table_name = 'orders' then subject := changed.id; else subject := changed.order_id; end if;
  insert into report_marks (company_id, date, at)
  select company_id, null, completed_at from stop_results where company_id = changed.company_id and order_id = subject
  union
  select company_id, service_date, null from invoice_lines where company_id = changed.company_id and order_id = subject;
  return null;
end $$;
create trigger mark_days after insert or update or delete on tickets for each row execute function mark_order_days();
create trigger mark_days after update on orders for each row when (
  'completed' in (old.status, new.status)
  or (old.customer_id, old.site_id, old.size) <> (new.customer_id, new.site_id, new.size)
) execute function mark_order_days();

create function mark_result_day() returns trigger language plpgsql as $$
begin
  insert into report_marks (company_id, at)
  select old.company_id, old.completed_at where old.standing = 'accepted'
  union
  select new.company_id, new.completed_at where new.standing = 'accepted';
  return null;
end $$;
create trigger mark_days after insert or update or delete on stop_results
for each row execute function mark_result_day();

create function mark_line_day() returns trigger language plpgsql as $$
begin
  insert into report_marks (company_id, date)
  select old.company_id, old.service_date where tg_op <> 'INSERT'
  union
  select new.company_id, new.service_date where tg_op <> 'DELETE';
  return null;
end $$;
create trigger mark_days after insert or update or delete on invoice_lines
for each row execute function mark_line_day();

-- The argument is the column by which lines refer to the changed row.
create function mark_billed_days() returns trigger language plpgsql as $$
begin
  execute format(
    'insert into report_marks (company_id, date)
    select distinct company_id, service_date from invoice_lines where company_id = $1 and %I = $2', tg_argv[0]
  ) using new.company_id, new.id;
  return null;
end $$;
create trigger mark_days after update on invoices for each row when (
  old.customer_id <> new.customer_id
  or old.status <> new.status and (old.status = 'draft' or new.status = 'void')
) execute function mark_billed_days('invoice_id');
create trigger mark_days after update on rentals
for each row when (old.size <> new.size) execute function mark_billed_days('rental_id');
