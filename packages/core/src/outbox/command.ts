import type { Endpoint, InputOf, Method, OutputOf } from '../contract/endpoint';

/** How a write is shown and ordered while it waits. */
export interface Envelope {
  /** What it is about, such as one stop or one thread. A refusal holds back what follows in its lane, and nothing else. */
  lane: string;
  /** For a person: "Complete, order 1042". */
  label: string;
  /** Photos kept on the device, each uploaded under its id before the write. */
  photoIds?: string[];
  /** Whoever may see this order may see the photos. */
  orderId?: string;
}

/** One write to one endpoint, as the device stores it. */
export interface Command<E extends Endpoint = Endpoint> extends Envelope {
  /** Also its idempotency key. */
  id: string;
  /** Its place in the queue. A device's clock can be set back, so the time would not do. */
  position: number;
  method: Method;
  path: string;
  input: InputOf<E>;
  queuedAt: string;
  /** Why the server will not take it. */
  refusal?: string;
  /** The photo that it refused, where the write itself was not to blame. */
  refusedPhotoId?: string;
  /** When the server took it, and what it answered. */
  sentAt?: string;
  reply?: OutputOf<E>;
}

export function isFor<E extends Endpoint>(endpoint: E, command: Command): command is Command<E> {
  return command.method === endpoint.method && command.path === endpoint.path;
}

/** The command's input, if it is one for `endpoint`. */
export function inputTo<E extends Endpoint>(endpoint: E, command: Command): InputOf<E> | undefined {
  return isFor(endpoint, command) ? (command.input as InputOf<E>) : undefined;
}

export function isUnsent(command: Command): boolean {
  return !command.sentAt;
}

/** The commands that data fetched at `readAt` (epoch milliseconds) cannot show yet, and that a screen lays over it. */
export function newerThan(readAt: number, commands: readonly Command[]): Command[] {
  return commands.filter(({ sentAt }) => !sentAt || Date.parse(sentAt) >= readAt);
}

/** The command as it would be had this photo never been attached. */
export function withoutPhoto(command: Command, photoId: string): Command {
  const leaveOut = (_: string, value: unknown): unknown =>
    Array.isArray(value) ? value.filter((item) => item !== photoId) : value === photoId ? undefined : value;
  return JSON.parse(JSON.stringify(command, leaveOut));
}
