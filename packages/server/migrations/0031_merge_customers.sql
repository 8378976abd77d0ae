-- Points every row that refers to `duplicate` at `kept`. The tables come from the catalogue, so none is forgotten.
-- Where both have a row that only one may have, such as a price or a setting, `kept`'s stands.
create procedure move_customer_rows(duplicate uuid, kept uuid) language plpgsql as $$
declare
  link record;
  place tid;
begin
  for link in
    select conrelid::regclass as referrer, attname, confdeltype = 'c' as dispensable
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where contype = 'f' and confrelid = 'customers'::regclass and conparentid = 0 and attname <> 'company_id'
    order by conrelid
  loop
    begin
      execute format('update %s set %2$I = $2 where %2$I = $1', link.referrer, link.attname) using duplicate, kept;
    exception when unique_violation then
      if not link.dispensable then raise; end if;
      for place in execute format('select ctid from %s where %I = $1', link.referrer, link.attname) using duplicate loop
        begin
          execute format('update %s set %I = $2 where ctid = $1', link.referrer, link.attname) using place, kept;
        exception
          -- It is deleted with the duplicate.
          when unique_violation then null;
        end;
      end loop;
    end;
  end loop;
end $$;
