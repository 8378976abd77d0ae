import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { messageOf, OperatorError } from '../runtime/operator-error';
import type { Database } from './tables';

export type Db = Kysely<Database>;

const OLDEST_POSTGRES = 15;
const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows come out as the API sends them. Left alone, pg turns a date into local midnight and a bigint into text.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export async function connect(url: string, log: Logger): Promise<{ db: Db; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 20,
    connectionTimeoutMillis: 7000,
    keepAlive: true,
    // Compiling a short query takes longer than running it.
    onConnect: (client) => client.query("set timezone = 'UTC'; set jit = off"),
  });
  // A connection that the database drops is replaced. With no listener, its error would end the process.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    const { rows } = await pool.query("select current_setting('server_version_num')::int / 10000 as major");
    if (rows[0].major < OLDEST_POSTGRES)
      throw new Error(`it is version ${rows[0].major}; ${OLDEST_POSTGRES} or newer is needed`);
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Can't use PostgreSQL: ${messageOf(error)}. Check that it is running and that DATABASE_URL is right, ` +
        'or unset DATABASE_URL to let Haulyard run its own.',
    );
  }
  return {
    db: new Kysely<Database>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] }),
    pool,
  };
}
