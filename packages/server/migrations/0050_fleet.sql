-- Adds two sets of counts, such as {"noFix": 2}.
create function add_counts(one jsonb, other jsonb) returns jsonb language sql immutable
return one || coalesce(
  (select jsonb_object_agg(key, value::bigint + coalesce((one -> key)::bigint, 0)) from jsonb_each(other)), '{}'
);

-- A system that sends positions or sensor readings with a key of ours, or one that we poll with a key of theirs.
create table sources (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  name text not null,
  key_hash text unique,
  -- Of OsmAnd's query and form, which do not say.
  speed_unit text,
  sealed_credentials text,
  -- A provider's cursor, which may hold its session.
  sealed_state text,
  next_poll_at timestamptz,
  last_data_at timestamptz,
  error text,
  error_at timestamptz,
  accepted bigint not null default 0,
  dropped jsonb not null default '{}',
  created_at timestamptz not null,
  primary key (company_id, id)
);
call confine_to_company('sources');

-- What reports a truck's position: a device behind a source, or with no source a tracker on our own port.
create table gps_devices (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  source_id uuid,
  device_id text not null,
  name text,
  -- Null until it is linked.
  truck_id uuid,
  last_heard_at timestamptz,
  dropped jsonb not null default '{}',
  primary key (company_id, id),
  unique (company_id, device_id, source_id),
  foreign key (company_id, source_id) references sources on delete cascade,
  foreign key (company_id, truck_id) references trucks on delete set null (truck_id)
);
-- A tracker has no key, so its IMEI alone must name its company.
create unique index gps_devices_imei_taken on gps_devices (device_id) where source_id is null;
call confine_to_company('gps_devices');

-- A foreign key would add a look-up to every row. A deleted truck's pings expire with their week.
create table gps_pings (
  company_id uuid not null default current_company(),
  truck_id uuid not null,
  recorded_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  speed_kph real,
  heading smallint,
  origin text not null,
  primary key (company_id, truck_id, recorded_at)
) partition by range (recorded_at);
call confine_to_company('gps_pings');

-- Makes the partition for the week that holds `moment`. Attaching it blocks no reader or writer.
create procedure add_ping_week(moment timestamptz) language plpgsql as $$
declare
  monday timestamptz := date_trunc('week', moment, 'UTC');
  name text := 'gps_pings_' || to_char(monday at time zone 'UTC', 'YYYYMMDD');
begin
  lock table only gps_pings in share update exclusive mode;
  if exists (select from pg_class where relname = name) then return; end if;
  execute format('create table %I (like gps_pings)', name);
  call confine_to_company(name::regclass);
  execute format(
    'alter table gps_pings attach partition %I for values from (%L) to (%L)', name, monday, monday + interval '168 hours'
  );
end $$;

create procedure drop_ping_weeks(ended_before timestamptz) language plpgsql as $$
declare
  week regclass;
begin
  -- While a drop waits for its lock, say behind a backup, every new ping would wait behind it.
  set local lock_timeout = '2s';
  for week in select inhrelid::regclass from pg_inherits where inhparent = 'gps_pings'::regclass loop
    if to_date(right(week::text, 8), 'YYYYMMDD') + 7 <= (ended_before at time zone 'UTC')::date then
      execute format('drop table %s', week);
    end if;
  end loop;
end $$;

-- Each truck's marker. The free space lets its constant updates stay on their page.
create table truck_positions (
  company_id uuid not null default current_company(),
  truck_id uuid not null,
  recorded_at timestamptz not null,
  lat double precision not null,
  lon double precision not null,
  speed_kph real,
  heading smallint,
  origin text not null,
  -- Since when it has been beside its started stop.
  near_since timestamptz,
  etas_asked_at timestamptz,
  primary key (company_id, truck_id),
  foreign key (company_id, truck_id) references trucks on delete cascade
) with (fillfactor = 30);
call confine_to_company('truck_positions');

create index orders_on_a_truck on orders (company_id, truck_id) where status in ('assigned', 'enRoute', 'onSite');

-- How far each truck drove on each of the company's days. It outlives the pings.
create table truck_distances (
  company_id uuid not null default current_company(),
  date date not null,
  truck_id uuid not null,
  meters double precision not null,
  primary key (company_id, date, truck_id),
  foreign key (company_id, truck_id) references trucks on delete cascade
) with (fillfactor = 70);
call confine_to_company('truck_distances');

create table tracking_links (
  company_id uuid not null default current_company(),
  id uuid not null default gen_random_uuid(),
  order_id uuid not null,
  slug_hash text not null unique,
  sealed_slug text not null,
  -- Null until the order ends.
  expires_at timestamptz,
  revoked boolean not null default false,
  -- The last mail that carried it.
  mail_id uuid,
  position bigint generated always as identity,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, mail_id) references mails on delete set null (mail_id)
);
create index on tracking_links (company_id, order_id, position);
create index on tracking_links (company_id, mail_id);
call confine_to_company('tracking_links');

create table sensors (
  company_id uuid not null default current_company() references companies,
  id uuid not null default gen_random_uuid(),
  device_id text not null,
  name text,
  provider text not null default 'external' check (provider in ('builtin', 'external')),
  -- Whose decoder reads its frames.
  make text,
  -- The distances to the floor and to a full load, in the container that it is on.
  empty_mm int,
  full_mm int,
  linked_at timestamptz,
  last_seen_at timestamptz,
  last_distance_mm int,
  last_fill_pct int,
  last_fill_at timestamptz,
  last_battery int,
  -- What the office has been told, so that it is told once.
  ready boolean not null default false,
  battery_low boolean not null default false,
  flagged_offline boolean not null default false,
  primary key (company_id, id),
  unique (company_id, device_id)
);
call confine_to_company('sensors');

alter table containers
  add column sensor_id uuid,
  add unique (company_id, sensor_id),
  add foreign key (company_id, sensor_id) references sensors;

create table sensor_readings (
  company_id uuid not null default current_company(),
  sensor_id uuid not null,
  recorded_at timestamptz not null,
  container_id uuid not null,
  fill_pct int not null check (fill_pct between 0 and 100),
  battery int check (battery between 0 and 100),
  lat double precision,
  lon double precision,
  primary key (company_id, sensor_id, recorded_at),
  foreign key (company_id, sensor_id) references sensors on delete cascade,
  foreign key (company_id, container_id) references containers on delete cascade
);
create index on sensor_readings (company_id, container_id, recorded_at);
call confine_to_company('sensor_readings');
