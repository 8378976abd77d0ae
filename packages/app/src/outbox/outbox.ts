import type { Call } from '@haulyard/core/contract/client';
import type { Endpoint, InputOf } from '@haulyard/core/contract/endpoint';
import { unauthorized } from '@haulyard/core/contract/errors';
import { type Command, type Envelope, isFor, newerThan } from '@haulyard/core/outbox/command';
import { createOutbox, type Outbox } from '@haulyard/core/outbox/outbox';
import { useMemo } from 'react';
import { call } from '../api/call';
import { newId } from '../api/ids';
import { session } from '../api/session';
import { readPhoto, removePhoto, writeDrawing, writePhoto } from '../device/photo-files';
import { readRecords, removeRecord, writeRecord } from '../device/records';
import type { PickedFile } from '../files/picked-file';
import { createStore, type Store, useStore } from '../store';

/** Long enough for a photo on one bar of signal. Without a limit, a stalled upload would hold the queue for ever. */
const CALL_LIMIT_MS = 180_000;
export const COMMANDS = 'command ';

/** Names the signed-in user on their server, for what the device keeps of theirs across a sign-out. */
export function currentOwner(): string {
  const { server, me } = session.get();
  return `${server} ${me?.user.id}`;
}

/** A `call` that is refused once someone else has signed in. */
export function callAs(owner: string): Call {
  return async (endpoint, input, options) => {
    if (currentOwner() !== owner) throw unauthorized();
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), CALL_LIMIT_MS);
    return call(endpoint, input, { ...options, signal: abort.signal }).finally(() => clearTimeout(timer));
  };
}

export interface OwnOutbox extends Outbox {
  /** Undefined until the device has been read. */
  commands: Store<Command[] | undefined>;
}

const outboxes = new Map<string, OwnOutbox>();

function open(owner: string): OwnOutbox {
  const prefix = `${COMMANDS}${owner} `;
  const commands = createStore<Command[] | undefined>(undefined);
  const outbox = createOutbox({
    shelf: {
      list: () => readRecords(prefix),
      put: (command) => writeRecord(prefix + command.id, command),
      remove: (id) => removeRecord(prefix + id),
      readPhoto,
      removePhoto,
    },
    call: callAs(owner),
    now: () => new Date(),
    newId,
    onChange: (next) => JSON.stringify(next) === JSON.stringify(commands.get()) || commands.set(next),
  });
  return { ...outbox, commands };
}

export function ownOutbox(): OwnOutbox {
  const owner = currentOwner();
  if (!outboxes.has(owner)) outboxes.set(owner, open(owner));
  return outboxes.get(owner)!;
}

function notSaved(cause: unknown): never {
  throw new Error('Not saved: this device has no room. Free some storage, then try again.', { cause });
}

/** Stores a write on this device, to be sent in its turn. It throws, in words for a person, where the device cannot. */
export function enqueue<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  envelope: Envelope,
): Promise<Command<E>> {
  return ownOutbox().add(endpoint, input, envelope).catch(notSaved);
}

/** Keeps a photo on this device, and gives the file id that it will have once a command has carried it. */
export async function keepPhoto(photo: PickedFile): Promise<string> {
  const id = newId();
  await writePhoto(id, photo).catch(notSaved);
  return id;
}

/** The same for a signature. */
export async function keepDrawing(pngBase64: string): Promise<string> {
  const id = newId();
  await writeDrawing(id, pngBase64).catch(notSaved);
  return id;
}

/** Every command, receipts included, oldest first. Undefined until the device has been read. */
export function useCommands(): Command[] | undefined {
  return useStore(ownOutbox().commands);
}

/** The writes to `endpoint` that a query cannot show yet. `readAt` is its `dataUpdatedAt`; without it, the unsent ones. */
export function usePending<E extends Endpoint>(endpoint: E, readAt = Infinity): Command<E>[] {
  const commands = useCommands();
  return useMemo(
    () => newerThan(readAt, commands ?? []).filter((command) => isFor(endpoint, command)),
    [commands, endpoint, readAt],
  );
}
