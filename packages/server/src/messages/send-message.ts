import { conflict, invalid } from '@haulyard/core/contract/errors';
import type { Message, NewMessage } from '@haulyard/core/messages/api';
import { sql } from 'kysely';
import { lock } from '../database/locks';
import type { Readers } from '../files/files';
import type { Audience } from '../realtime/hub';
import type { UserWork } from '../runtime/work';
import { type OpenThread, openThread } from './open-thread';
import { messagesById } from './queries';

export async function sendMessage(work: UserWork, input: NewMessage): Promise<Message> {
  const { db, actor, now } = work;
  const thread = openThread(work, input);
  await lock(work, `thread ${thread.id}`);
  const [earlier] = (await messagesById(work, [input.id])).values();
  if (earlier?.senderId === actor.id) return earlier;
  if (earlier) throw conflict('Another message has this id.');

  const aboutOrderId = thread.kind === 'customer' ? input.orderId : undefined;
  if (aboutOrderId) await checkOrderIsOf(work, aboutOrderId, thread.id);
  if (input.photoId) await sharePhoto(work, input.photoId, thread);
  await db
    .insertInto('messages')
    .values({
      id: input.id,
      threadId: thread.id,
      position: await nextPosition(work, thread),
      senderId: actor.id,
      body: input.body,
      photoId: input.photoId,
      aboutOrderId,
      sentAt: input.sentAt && new Date(input.sentAt) < now ? input.sentAt : now,
    })
    .execute();

  const [message] = (await messagesById(work, [input.id])).values();
  const audience = await audienceOf(work, thread);
  work.send('messages', message, audience);
  work.changed('messages', thread.id, audience);
  return message!;
}

async function nextPosition({ db, now }: UserWork, { id, kind }: OpenThread): Promise<number> {
  const { lastPosition } = await db
    .insertInto('threads')
    .values({
      id,
      kind,
      orderId: kind === 'order' ? id : null,
      customerId: kind === 'customer' ? id : null,
      lastPosition: 1,
      lastAt: now,
    })
    .onConflict((clash) =>
      clash
        .columns(['companyId', 'id'])
        .doUpdateSet({ lastPosition: sql`threads.last_position + 1`, lastAt: now }),
    )
    .returning('lastPosition')
    .executeTakeFirstOrThrow();
  return lastPosition;
}

async function checkOrderIsOf({ db }: UserWork, id: string, customerId: string): Promise<void> {
  await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ id, customerId }))
    .executeTakeFirstOrThrow(() => invalid('orderId', "That is another customer's order."));
}

/** Only a fresh upload of the sender's own, so that no message can show a thread a file that belongs elsewhere. */
async function sharePhoto({ db, actor }: UserWork, photoId: string, { id, kind }: OpenThread): Promise<void> {
  const readers: Record<typeof kind, Readers> = {
    dispatch: { sharedWith: ['driver'] },
    order: { orderId: id, staffOnly: true },
    customer: { customerId: id },
  };
  await db
    .updateTable('files')
    .set(readers[kind])
    .where((eb) => eb.and({ id: photoId, userId: actor.id }))
    .where('contentType', 'like', 'image/%')
    .where(sql<boolean>`order_id is null and customer_id is null and shared_with = '{}'`)
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('photoId', 'Attach a photo that you uploaded for this message.'));
}

async function audienceOf({ db }: UserWork, { id, kind }: OpenThread): Promise<Audience> {
  if (kind === 'dispatch') return { roles: ['driver'] };
  if (kind === 'customer') return { customerId: id };
  const drivers = await db
    .selectFrom('threadDrivers')
    .select('driverId')
    .where('threadId', '=', id)
    .execute();
  return { userIds: drivers.map(({ driverId }) => driverId) };
}
