-- Under row-level security ILIKE and full-text search can use no index, but a range on text can. So each record is
-- listed under each of its words, and a search reads the range that starts with what was typed.
create table search_words (
  company_id uuid not null default current_company() references companies,
  record_id uuid not null,
  word text collate "C" not null,
  record_table text collate "C" not null,
  -- Every word of the record, each after a space.
  all_words text not null,
  position bigint generated always as identity,
  primary key (company_id, record_id, word)
);
create index on search_words (company_id, record_table, word, position desc) include (record_id, all_words);
call confine_to_company('search_words');

-- "O'Hara & Peña, PO4471" gives {ohara, pena, po, 4471}.
create function words_in(typed text) returns text[] language sql immutable parallel safe
return array(
  select left(found[1], 40) from regexp_matches(
    regexp_replace(lower(normalize(typed, nfkd)), '[\u0300-\u036f''\u2019]', '', 'g'),
    '[0-9]+|[^\u0001-`{-\u00bf\u2000-\u206f]+', 'g'
  ) as found
);

-- A number is typed with or without its dashes, and often from the middle: "217-555-0110" gives 2175550110, 5550110
-- and 0110.
create function endings_of(code text) returns text[] language plpgsql immutable parallel safe as $$
declare
  parts text[] := words_in(code);
  whole text := left(array_to_string(parts, ''), 40);
  endings text[] := array[ltrim(whole, '0')];
begin
  for start in 1..cardinality(parts) loop
    endings := endings || left(array_to_string(parts[start:], ''), 40);
  end loop;
  if whole ~ '^[0-9]{10,}$' then
    endings := endings || array[right(whole, 10), right(whole, 7), right(whole, 4)];
  end if;
  return array_remove(endings, '');
end $$;

create function list_for_search() returns trigger language plpgsql as $$
declare
  fields jsonb := to_jsonb(new);
  field text;
  words text[] := '{}';
begin
  if tg_op <> 'INSERT' then
    delete from search_words where company_id = old.company_id and record_id = old.id;
  end if;
  foreach field in array tg_argv[0]::text[] loop
    if fields ->> field <> '' then words := words || words_in(fields ->> field); end if;
  end loop;
  foreach field in array tg_argv[1]::text[] loop
    if fields ->> field <> '' then words := words || endings_of(fields ->> field); end if;
  end loop;
  if cardinality(words) > 0 then
    insert into search_words (company_id, record_id, word, record_table, all_words)
    select distinct new.company_id, new.id, word, tg_table_name, ' ' || array_to_string(words, ' ')
    from unnest(words) as word;
  end if;
  return null;
end $$;

create procedure make_searchable(target regclass, texts text[], codes text[]) language plpgsql as $$
begin
  execute format(
    'create trigger list_for_search after insert or delete or update of %s on %s
    for each row execute function list_for_search(%L, %L)',
    array_to_string(texts || codes, ', '), target, texts, codes
  );
end $$;

call make_searchable('customers', '{name, billing_email}', '{phone}');
call make_searchable('contacts', '{name, email}', '{phone}');
call make_searchable('sites', '{label, address, contact_name}', '{contact_phone}');
call make_searchable('orders', '{}', '{po_number}');
call make_searchable('containers', '{}', '{code}');
call make_searchable('tickets', '{}', '{number}');

-- For the change log's filters.
alter table audit_entries add area text not null;
create index on audit_entries (company_id, user_id, id);
create index on audit_entries (company_id, area, id);
