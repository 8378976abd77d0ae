/** What a change hint can be about. */
export type Topic =
  | 'accounting'
  | 'alerts'
  | 'changes'
  | 'company'
  | 'containers'
  | 'customers'
  | 'facilities'
  | 'fleet'
  | 'imports'
  | 'inspections'
  | 'integrations'
  | 'invoices'
  | 'mail'
  | 'maps'
  | 'messages'
  | 'notices'
  | 'operations'
  | 'orders'
  | 'payments'
  | 'plans'
  | 'prices'
  | 'recurring'
  | 'rentals'
  | 'sensors'
  | 'shifts'
  | 'tickets'
  | 'trucks'
  | 'users';

/** Says that something changed, so fetch it again. With `data` (positions, chat) it carries the change itself. */
export interface Hint {
  topic: Topic;
  id?: string;
  data?: unknown;
}

export const REALTIME_PATH = '/api/realtime';

/** The client's first frame. It sends another whenever it has a new access token. */
export interface ClientFrame {
  token: string;
}

/** After `ready` the client is subscribed, and fetches again whatever it may have missed. `hints` may be empty: a heartbeat. */
export type ServerFrame = { type: 'ready' } | { type: 'hints'; hints: Hint[] };

export const HEARTBEAT_MS = 25_000;

/** The close code for a missing, expired or withdrawn token. */
export const CLOSE_UNAUTHORIZED = 4401;

/** A write's reply lists the topics it changed here, so that its sender need not wait for the socket. */
export const CHANGED_HEADER = 'haulyard-changed';
