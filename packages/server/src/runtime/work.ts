import type { Role } from '@haulyard/core/accounts/roles';
import { dateIn } from '@haulyard/core/calendar/dates';
import type { Company } from '@haulyard/core/company/company';
import { notFound, unavailable } from '@haulyard/core/contract/errors';
import type { Topic } from '@haulyard/core/contract/realtime';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import type { AddressedHint, Audience } from '../realtime/hub';
import type { Services } from './services';

export interface Actor {
  id: string;
  role: Role;
  name: string;
  customerId: string | null;
  sessionId: string | null;
}

/** One transaction in one company. Every operation takes it first. */
export interface Work {
  db: Db;
  company: Company & { operatesServer: boolean };
  /** Null in a job, a webhook or a public page. */
  actor: Actor | null;
  now: Date;
  /** The company's date at `now`. */
  today: string;
  services: Services;
  /** Customers get no notice of what it does to their orders, as in an import. */
  quiet?: boolean;
  /** After the commit, tells the office and `audience` to fetch `topic` again. */
  changed(topic: Topic, id?: string, audience?: Audience): void;
  /** After the commit, sends the office and `audience` the change itself. */
  send(topic: Topic, data: unknown, audience?: Audience): void;
}

export interface UserWork extends Work {
  actor: Actor;
}

export interface WorkOptions {
  actor?: Actor;
  /** Work that has not finished by then (epoch milliseconds) is rolled back. */
  deadline?: number;
  /** Reads everything as it stood at one moment. */
  snapshot?: boolean;
  onCommitted?: (hints: AddressedHint[]) => void;
}

export const TOO_SLOW = 'The server took too long. Try again in a moment.';

/** Runs `operation` in a transaction that row-level security confines to the company. */
export async function inCompany<Result>(
  services: Services,
  companyId: string,
  operation: (work: Work) => Promise<Result>,
  { actor, deadline, snapshot, onCommitted }: WorkOptions = {},
): Promise<Result> {
  const hints: AddressedHint[] = [];
  const usual = services.allCompanies.transaction();
  const transaction = snapshot ? usual.setIsolationLevel('repeatable read') : usual;
  const result = await transaction.execute(async (db) => {
    const timeout = deadline ? Math.max(1, deadline - Date.now()) : 0;
    const company = await db
      .selectFrom('companies')
      .selectAll()
      .select([
        sql`set_config('role', 'haulyard_tenant', true)`.as('confinedRole'),
        sql`set_config('haulyard.company', ${companyId}, true)`.as('confinedTo'),
        sql`set_config('statement_timeout', ${String(timeout)}, true)`.as('timeout'),
      ])
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow(() => notFound());

    const now = services.clock.now();
    const outcome = await operation({
      db,
      company,
      actor: actor ?? null,
      now,
      today: dateIn(company.timezone, now),
      services,
      changed: (topic, id, audience) => void hints.push({ hint: { topic, id }, audience }),
      send: (topic, data, audience) => void hints.push({ hint: { topic, data }, audience }),
    });
    if (deadline && Date.now() > deadline) throw unavailable(TOO_SLOW);
    return outcome;
  });
  services.hub.publish(companyId, hints);
  onCommitted?.(hints);
  return result;
}
