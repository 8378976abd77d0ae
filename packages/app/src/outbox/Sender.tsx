import { type Command, isUnsent } from '@haulyard/core/outbox/command';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { connection } from '../api/connection';
import { listPhotos, removePhoto } from '../device/photo-files';
import { readRecords, removeRecord, watchRecords } from '../device/records';
import { COMMANDS, ownOutbox } from './outbox';
import { DRAFTS, type KeptDraft } from './useKeptForm';

const LONGEST_PAUSE_MS = 30_000;
const ABANDONED_DRAFT_MS = 3 * 86_400_000;
const ABANDONED_PHOTO_MS = 14 * 86_400_000;

/** Sends the signed-in user's outbox whenever there is a chance that it will go. */
export function Sender(): ReactNode {
  useEffect(() => {
    const outbox = ownOutbox();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let stopped = false;
    let waiting = new Set<string>();

    async function send(): Promise<void> {
      const emptied = await outbox.flush().catch(() => false);
      clearTimeout(timer);
      if (emptied) failures = 0;
      else if (!stopped) timer = setTimeout(send, Math.min(LONGEST_PAUSE_MS, 1000 * 2 ** failures++));
    }

    // A command was added or put back, or one that blocked its lane was discarded.
    function sendIfFreed(): void {
      const unsent = outbox.commands.get()?.filter(isUnsent) ?? [];
      const blocked = new Set(unsent.filter(({ refusal }) => refusal).map(({ lane }) => lane));
      const free = unsent.filter(({ lane }) => !blocked.has(lane)).map(({ id }) => id);
      if (free.some((id) => !waiting.has(id))) void send();
      waiting = new Set(free);
    }

    const appState = AppState.addEventListener('change', (state) => state === 'active' && void send());
    const stops = [
      outbox.commands.subscribe(sendIfFreed),
      connection.subscribe(() => connection.get().state === 'online' && void send()),
      watchRecords((key) => key.startsWith(COMMANDS) && void outbox.load()),
      () => appState?.remove(),
      () => clearTimeout(timer),
    ];
    void outbox.load();
    void removeAbandoned();
    void send();
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  }, []);
  return null;
}

/** Forms that were never saved, and their photos. Every user's commands count, since several may share the device. */
async function removeAbandoned(): Promise<void> {
  for (const { key, keptAt } of await readRecords<KeptDraft>(DRAFTS))
    if (Date.now() - keptAt > ABANDONED_DRAFT_MS) await removeRecord(key);
  const wanted = (await readRecords<Command>(COMMANDS)).flatMap(({ photoIds }) => photoIds ?? []);
  for (const { id, keptAt } of await listPhotos())
    if (!wanted.includes(id) && Date.now() - keptAt > ABANDONED_PHOTO_MS) await removePhoto(id);
}
