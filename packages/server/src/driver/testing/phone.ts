import { randomUUID } from 'node:crypto';
import type { Call } from '@haulyard/core/contract/client';
import type { Command } from '@haulyard/core/outbox/command';
import { createOutbox, type Shelf } from '@haulyard/core/outbox/outbox';
import sharp from 'sharp';

/** A phone's storage, which outlives each run of the app. */
export function phone() {
  const records = new Map<string, string>();
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  const shelf: Shelf = {
    list: async () => [...records.values()].reverse().map((text): Command => JSON.parse(text)),
    put: async (command) => void records.set(command.id, JSON.stringify(command)),
    remove: async (id) => void records.delete(id),
    readPhoto: async (id) => photos.get(id),
    removePhoto: async (id) => void photos.delete(id),
  };
  return {
    shelf,
    photos,
    unsent: async () => (await shelf.list()).filter(({ sentAt }) => !sentAt).reverse(),
    async takePhoto(picture?: Buffer) {
      const id = randomUUID();
      const plain = sharp({ create: { width: 32, height: 24, channels: 3, background: 'gray' } });
      photos.set(id, new Uint8Array(picture ?? (await plain.jpeg().toBuffer())));
      return id;
    },
    startApp: (call: Call, storage: Shelf = shelf) =>
      createOutbox({ shelf: storage, call, now: () => new Date(), newId: randomUUID, onChange() {} }),
  };
}
