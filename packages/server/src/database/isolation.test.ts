import { inCompany } from '../runtime/work';
import { emptyHauler, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const names = async (query) => (await server.services.pool.query(query)).rows.map(({ name }) => name);

test('every table that company work can touch is under forced row-level security', async () => {
  const open = await names(`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'm', 'v')
      and has_table_privilege('haulyard_tenant', oid, 'select, insert, update, delete')
      and not (relrowsecurity and relforcerowsecurity)
      and not coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)`);
  expect(open).toEqual([]);
  expect(await names('select rolname as name from pg_roles where rolbypassrls or rolsuper')).not.toContain(
    'haulyard_tenant',
  );
});

test("every foreign key between companies' tables includes the company", async () => {
  const loose = await names(`
    select conname as name from pg_constraint
    join pg_attribute on attrelid = confrelid and attname = 'company_id'
    where contype = 'f' and attnum <> all(confkey)`);
  expect(loose).toEqual([]);
});

test("a query that names no company reads and writes only its own company's rows", async () => {
  const [first, second] = [await stockedHauler(server), await emptyHauler(server)];
  const asSecond = (operation) =>
    inCompany(server.services, second.companyId, ({ db }) => operation(db).execute());
  expect(await asSecond((db) => db.selectFrom('trucks').selectAll())).toEqual([]);
  expect(await asSecond((db) => db.updateTable('trucks').set({ name: 'Taken' }).returning('id'))).toEqual([]);
  await expect(
    asSecond((db) => db.insertInto('customers').values({ companyId: first.companyId, name: 'Planted' })),
  ).rejects.toThrow('row-level security');
});
