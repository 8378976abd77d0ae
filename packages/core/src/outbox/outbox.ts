import { z } from 'zod';
import { SIGNED_IN } from '../accounts/roles';
import type { Call, CallOptions } from '../contract/client';
import type { Endpoint, InputOf } from '../contract/endpoint';
import { ApiError } from '../contract/errors';
import { filesApi } from '../files/api';
import { type Command, type Envelope, isUnsent, withoutPhoto } from './command';

/** One user's commands and photos on one device. A write has reached the disk when it resolves. */
export interface Shelf {
  list(): Promise<Command[]>;
  put(command: Command): Promise<void>;
  remove(id: string): Promise<void>;
  readPhoto(id: string): Promise<CallOptions['body']>;
  removePhoto(id: string): Promise<void>;
}

export interface OutboxPorts {
  shelf: Shelf;
  /** Calls as the shelf's owner, and as nobody else. */
  call: Call;
  now(): Date;
  newId(): string;
  onChange(commands: Command[]): void;
}

export interface Outbox {
  /** Resolves once the command would survive a crash. */
  add<E extends Endpoint>(endpoint: E, input: InputOf<E>, envelope: Envelope): Promise<Command<E>>;
  /** Sends what it can, in order. False where something is left that a later try may send. */
  flush(): Promise<boolean>;
  /** Reads the shelf again, which another tab may have changed. */
  load(): Promise<Command[]>;
  /** Puts a refused command back in its place in the queue, less the photo for which it was refused. */
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

/** A sent command stays as a receipt, for screens whose data is older than it. An unsent one never expires. */
const RECEIPT_MS = 36 * 3_600_000;
const ANY = z.unknown();

export function createOutbox({ shelf, call, now, newId, onChange }: OutboxPorts): Outbox {
  const writing = oneAtATime();
  const sending = oneAtATime();
  const uploaded = new Set<string>();

  const read = async (): Promise<Command[]> =>
    (await shelf.list()).sort((a, b) => a.position - b.position || a.id.localeCompare(b.id));

  const change = (edit?: () => Promise<unknown>): Promise<Command[]> =>
    writing(async () => {
      await edit?.();
      const commands = await read();
      onChange(commands);
      return commands;
    });

  const changeOne = (id: string, edit: (command: Command) => Promise<void>): Promise<Command[]> =>
    change(async () => {
      const command = (await shelf.list()).find((one) => one.id === id);
      if (command) await edit(command);
    });

  async function removePhotos({ photoIds = [] }: Command): Promise<void> {
    for (const id of photoIds) await shelf.removePhoto(id);
  }

  async function deliver(command: Command): Promise<Command[]> {
    const { id: idempotencyKey, method, path, input, orderId, photoIds = [] } = command;
    for (const id of photoIds) {
      // A photo that is gone from the device went up before a crash, or from another tab.
      const body = uploaded.has(id) ? undefined : await shelf.readPhoto(id);
      if (body) await call(filesApi.uploadImage, { id, orderId }, { body });
      uploaded.add(id);
    }
    const endpoint = { method, path, summary: command.label, access: SIGNED_IN, input: ANY, output: ANY };
    const reply = await call(endpoint, input, { idempotencyKey });
    const receipt = { ...command, reply, sentAt: now().toISOString() };
    return change(async () => {
      await removePhotos(command);
      // A phone with no room for a receipt must still get on with the rest.
      await shelf.put(receipt).catch(() => shelf.remove(command.id));
    });
  }

  function refused(command: Command, { message, status }: ApiError): Command {
    const unsentPhoto = command.photoIds?.find((id) => !uploaded.has(id));
    const unreadable = status === 400 || status === 413;
    return { ...command, refusal: message, refusedPhotoId: unreadable ? unsentPhoto : undefined };
  }

  async function forgetOldReceipts(): Promise<void> {
    for (const { id, sentAt } of await shelf.list())
      if (sentAt && now().getTime() - Date.parse(sentAt) > RECEIPT_MS) await shelf.remove(id);
  }

  async function flush(): Promise<boolean> {
    const faulty = new Set<string>();
    let commands = await change(forgetOldReceipts);
    for (let next; (next = nextToSend(commands, faulty));) {
      try {
        commands = await deliver(next);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // The server's fault with one stop must not keep the rest of the day from the office.
        if (error.status === 500) faulty.add(next.lane);
        else if (error.transient || error.status === 401) return false;
        else commands = await changeOne(next.id, (one) => shelf.put(refused(one, error)));
      }
    }
    return faulty.size === 0;
  }

  return {
    async add({ method, path }, input, envelope) {
      const queuedAt = now().toISOString();
      const command = { ...envelope, id: newId(), position: 0, method, path, input, queuedAt };
      await change(async () => {
        command.position = ((await read()).at(-1)?.position ?? 0) + 1;
        await shelf.put(command);
      });
      return command;
    },
    flush: () => sending(flush),
    load: () => change(),
    async retry(id) {
      await changeOne(id, ({ refusedPhotoId, ...command }) => {
        const freed = { ...command, refusal: undefined };
        return shelf.put(refusedPhotoId ? withoutPhoto(freed, refusedPhotoId) : freed);
      });
    },
    async discard(id) {
      await changeOne(id, (command) => shelf.remove(id).then(() => removePhotos(command)));
    },
  };
}

function nextToSend(commands: Command[], faulty: Set<string>): Command | undefined {
  const blocked = new Set(faulty);
  return commands.filter(isUnsent).find(({ lane, refusal }) => {
    if (refusal) blocked.add(lane);
    return !blocked.has(lane);
  });
}

export function oneAtATime(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
