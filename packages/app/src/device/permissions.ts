import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from '../store';
import type { Ability, Permission } from './abilities';
import { readRecords, writeRecord } from './records';
import { checkPermission, requestPermission } from './system-permissions';

const known = createStore<Partial<Record<Ability, Permission>>>({});
/** Safari goes on saying "not asked" of what it has allowed for this visit. */
const allowedThisRun = new Set<Ability>();
const lastAnswer = (ability: Ability): string => `permission ${ability}`;

function note(ability: Ability, permission: Permission): Permission {
  if (known.get()[ability] !== permission) known.set({ ...known.get(), [ability]: permission });
  return permission;
}

async function recheck(ability: Ability): Promise<Permission> {
  const found = await checkPermission(ability);
  if (found !== 'unasked') return note(ability, found);
  if (allowedThisRun.has(ability)) return note(ability, 'allowed');
  // Android tells of a refusal only in answer to a request.
  const [answer] = await readRecords<Permission>(lastAnswer(ability));
  return note(ability, answer === 'denied' ? answer : found);
}

/** Shows the system's question where it still can be shown. A question that is waved away counts as refused. */
export async function askFor(ability: Ability): Promise<Permission> {
  const found = await checkPermission(ability);
  const reply = found === 'unasked' ? await requestPermission(ability) : found;
  const answer = reply === 'unasked' ? 'denied' : reply;
  if (answer === 'allowed') allowedThisRun.add(ability);
  else allowedThisRun.delete(ability);
  await writeRecord(lastAnswer(ability), answer).catch(() => {});
  return note(ability, answer);
}

/** Read again on each return to the app, which may be from Settings. Undefined until it has been read. */
export function usePermission(ability: Ability): Permission | undefined {
  useEffect(() => {
    void recheck(ability);
    const watch = AppState.addEventListener('change', (state) => state === 'active' && void recheck(ability));
    return () => watch?.remove();
  }, [ability]);
  return useStore(known)[ability];
}

export function isRefused(permission: Permission | undefined): boolean {
  return permission === 'denied' || permission === 'unavailable';
}
