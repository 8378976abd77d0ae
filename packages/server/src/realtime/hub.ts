import { randomUUID } from 'node:crypto';
import type { Role } from '@haulyard/core/accounts/roles';
import type { Hint } from '@haulyard/core/contract/realtime';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Stop } from '../runtime/feature';

/** Who hears a hint besides the office, which hears all. */
export interface Audience {
  customerId?: string | null;
  userIds?: readonly (string | null)[];
  roles?: readonly Role[];
}

export interface AddressedHint {
  hint: Hint;
  audience?: Audience;
}

export interface Listener {
  hear(hints: AddressedHint[]): void;
  /** Hints from other processes may have been lost. */
  missed(): void;
}

/** Carries hints to this process's listeners, and by LISTEN/NOTIFY to every other's. */
export interface Hub {
  publish(companyId: string, hints: AddressedHint[]): void;
  listen(companyId: string, listener: Listener): () => void;
  close: Stop;
}

type Batch = [companyId: string, hints: AddressedHint[]][];

const CHANNEL = 'haulyard_hints';
const BATCH_MS = 15;
const RECONNECT_MS = 1000;
// NOTIFY takes under 8,000 bytes. A batch goes as several in one transaction, which arrive together and in order.
const PIECE_LENGTH = 7800;

export function openHub(pool: pg.Pool, databaseUrl: string, log: Logger): Hub {
  const self = randomUUID();
  const listeners = new Map<string, Set<Listener>>();
  const waiting = new Map<string, AddressedHint[]>();
  let flushTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let client: pg.Client | undefined;
  let pieces = '';
  let closed = false;

  function deliver(batch: Batch): void {
    for (const [companyId, hints] of batch)
      for (const listener of listeners.get(companyId) ?? []) listener.hear(hints);
  }

  async function flush(): Promise<void> {
    flushTimer = undefined;
    const batch: Batch = [...waiting].map(([companyId, hints]) => [companyId, condensed(hints)]);
    waiting.clear();
    deliver(batch);
    const encoded = Buffer.from(JSON.stringify(batch)).toString('base64');
    const total = Math.ceil(encoded.length / PIECE_LENGTH);
    const payloads = Array.from(
      { length: total },
      (_, at) => `${self} ${total - at - 1} ${encoded.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH)}`,
    );
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
      .catch((error: Error) => log.warn({ reason: error.message }, 'Hints did not reach other processes'));
  }

  function receive({ payload = '' }: pg.Notification): void {
    const [sender, piecesLeft, piece] = payload.split(' ');
    if (sender === self) return;
    pieces += piece;
    if (piecesLeft !== '0') return;
    const batch = JSON.parse(Buffer.from(pieces, 'base64').toString()) as Batch;
    pieces = '';
    deliver(batch);
  }

  async function subscribe(again: boolean): Promise<void> {
    const own = (client = new pg.Client({ connectionString: databaseUrl, keepAlive: true }));
    pieces = '';
    own.on('notification', receive).on('error', () => {});
    own.once('end', () => {
      if (!closed) reconnectTimer = setTimeout(() => void subscribe(true), RECONNECT_MS);
    });
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      if (again) for (const group of listeners.values()) for (const listener of group) listener.missed();
    } catch {
      await own.end();
    }
  }
  const subscribed = subscribe(false);

  return {
    publish(companyId, hints) {
      if (hints.length === 0 || closed) return;
      const queue = waiting.get(companyId) ?? [];
      waiting.set(companyId, queue);
      for (const hint of hints) queue.push(hint);
      flushTimer ??= setTimeout(() => void flush(), BATCH_MS);
    },
    listen(companyId, listener) {
      const group = listeners.get(companyId) ?? new Set();
      listeners.set(companyId, group.add(listener));
      return () => {
        if (group.delete(listener) && group.size === 0) listeners.delete(companyId);
      };
    },
    async close() {
      closed = true;
      clearTimeout(reconnectTimer);
      clearTimeout(flushTimer);
      if (flushTimer) await flush();
      await subscribed;
      await client?.end();
    },
  };
}

const MANY_HINTS = 200;

/** Drops repeats. After a bulk change it drops the ids too, since each listener fetches whole topics anyway. */
function condensed(hints: AddressedHint[]): AddressedHint[] {
  const inline = hints.filter(({ hint }) => hint.data !== undefined);
  const plain = hints.filter(({ hint }) => hint.data === undefined);
  const kept =
    plain.length > MANY_HINTS
      ? plain.map(({ hint, audience }) => ({ hint: { topic: hint.topic }, audience }))
      : plain;
  return [...new Map(kept.map((one) => [JSON.stringify(one), one])).values(), ...inline];
}
