import { requirePostgres } from '../../packages/server/src/database/postgres-programs';
import { chromiumOptions } from './chromium';

/** Installs what is missing once, before the workers all look for it. */
export default async function setUp() {
  await requirePostgres();
  await chromiumOptions();
}
