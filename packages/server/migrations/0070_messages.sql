-- A thread has the id of its company (the dispatch channel), its order or its customer, and starts with its first message.
create table threads (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  kind text not null check (kind in ('dispatch', 'order', 'customer')),
  order_id uuid check ((order_id is not null) = (kind = 'order')),
  customer_id uuid check ((customer_id is not null) = (kind = 'customer')),
  last_position int not null,
  last_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders on delete cascade,
  foreign key (company_id, customer_id) references customers on delete cascade
);
create index on threads (company_id, last_at, id);
create index on threads (company_id, order_id);
create index on threads (company_id, customer_id);
call confine_to_company('threads');

create table messages (
  company_id uuid not null default current_company(),
  id uuid not null,
  thread_id uuid not null,
  position int not null,
  sender_id uuid not null,
  body text not null,
  photo_id uuid,
  about_order_id uuid,
  sent_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, thread_id, position),
  foreign key (company_id, thread_id) references threads on delete cascade,
  foreign key (company_id, sender_id) references users,
  foreign key (company_id, photo_id) references files on delete set null (photo_id),
  foreign key (company_id, about_order_id) references orders on delete set null (about_order_id)
);
create index on messages (company_id, about_order_id) where about_order_id is not null;
create index on messages (company_id, photo_id) where photo_id is not null;
call confine_to_company('messages');

create table thread_reads (
  company_id uuid not null default current_company(),
  thread_id uuid not null,
  user_id uuid not null,
  position int not null,
  primary key (company_id, thread_id, user_id),
  foreign key (company_id, thread_id) references threads on delete cascade,
  foreign key (company_id, user_id) references users
);
call confine_to_company('thread_reads');

-- Of the drivers who have had a stop, those whom its thread concerns: all but any who lost it to another truck
-- without having written there.
create view thread_drivers with (security_invoker) as
select d.order_id as thread_id, d.driver_id
from order_drivers d join orders o on (o.company_id, o.id) = (d.company_id, d.order_id)
where o.truck_id is null
  or driver_on(o.truck_id, o.requested_date) = d.driver_id
  or exists (select from messages m where m.thread_id = d.order_id and m.sender_id = d.driver_id);
grant select on thread_drivers to haulyard_tenant;
