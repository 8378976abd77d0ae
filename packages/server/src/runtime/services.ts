import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../database/connect';
import type { FileStore } from '../files/file-store';
import type { Mailer } from '../mail/mailer';
import type { Maps } from '../maps/maps';
import type { Hub } from '../realtime/hub';
import type { Config } from './config';
import type { Secrets } from './secrets';

export interface Clock {
  now(): Date;
}

export interface DemoUser {
  role: 'admin' | 'dispatcher' | 'driver' | 'customer';
  name: string;
  email: string;
  password: string;
}

/** The database, as yet unmigrated, and the files. */
export interface Storage {
  config: Config;
  clock: Clock;
  log: Logger;
  databaseUrl: string;
  /** Sees every company. Only for finding the company behind a credential, and for server-wide upkeep. */
  allCompanies: Db;
  pool: Pool;
  files: FileStore;
}

/** What one running server has. */
export interface Services extends Storage {
  /** Where people reach this server, for links. */
  publicUrl: string;
  secrets: Secrets;
  hub: Hub;
  /** Null where the operator has set up no mail server. */
  mailer: Mailer | null;
  maps: Maps;
  /** Set in the demo alone. */
  demo: { users: DemoUser[] } | null;
}
