import { importsApi } from '@haulyard/core/imports/api';
import type { ImportKind } from '@haulyard/core/imports/kinds';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import type { Person } from '../../testing/hauler';
import type { TestServer } from '../../testing/server';

export function importer(server: TestServer, { call, companyId }: Person) {
  async function settled(id: string) {
    await server.runJobs();
    const { report, ...rest } = await call(importsApi.get, { id });
    const counts = Object.fromEntries(report?.groups.map(({ verdict, count }) => [verdict, count]) ?? []);
    return { ...rest, ...report!, counts };
  }
  async function preview(kind: ImportKind, file: Buffer, settings?: ImportSettings) {
    const { id } = await call(
      importsApi.upload,
      { kind, fileName: 'list.csv' },
      { body: new Uint8Array(file) },
    );
    if (settings) await call(importsApi.check, { id, settings });
    return settled(id);
  }
  async function run({ id }: { id: string }) {
    await call(importsApi.run, { id });
    return settled(id);
  }
  return {
    preview,
    run,
    bringIn: async (...file: Parameters<typeof preview>) => run(await preview(...file)),
    /** The company's rows as they are stored. */
    stored: async (table: string, order = 'id') =>
      (
        await server.services.pool.query(`select * from ${table} where company_id = $1 order by ${order}`, [
          companyId,
        ])
      ).rows,
  };
}
