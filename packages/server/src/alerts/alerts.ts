import type { AlertKind } from '@haulyard/core/alerts/kinds';
import type { CompanyRecord, Timestamp } from '../database/columns';
import type { Work } from '../runtime/work';

export interface NewAlert {
  kind: AlertKind;
  /** The container, order or truck concerned. It has at most one open alert of a kind. */
  subjectId: string;
  title: string;
  detail: string;
  /** The screen on which to deal with it. */
  link: string;
}

export interface AlertTables {
  alerts: CompanyRecord & NewAlert & { raisedAt: Timestamp; resolvedAt: Timestamp | null };
}

export async function raiseAlert(work: Work, alert: NewAlert): Promise<void> {
  const raised = await work.db
    .insertInto('alerts')
    .values({ ...alert, raisedAt: work.now })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!raised) return;
  work.changed('alerts', raised.id);
  work.send('alerts', raised);
}

export async function resolveAlert(work: Work, kind: AlertKind, subjectId: string): Promise<void> {
  const resolved = await work.db
    .updateTable('alerts')
    .set({ resolvedAt: work.now })
    .where((eb) => eb.and({ kind, subjectId }))
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (resolved) work.changed('alerts', resolved.id);
}
