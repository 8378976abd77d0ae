-- For ended rentals of one size.
create index on rentals (company_id, status, size, ended_on, id);
-- Deleting a container checks that no order names it.
create index on orders (company_id, container_id) where container_id is not null;
