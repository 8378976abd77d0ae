import { createStore, useStore } from '../store';

export interface Connection {
  /** `cannotSignIn`: the server has not confirmed the session since the app opened, or could not renew it. */
  state: 'online' | 'offline' | 'cannotSignIn';
}

export const connection = createStore<Connection>({ state: 'online' });
let confirmed = false;

function become(state: Connection['state']): void {
  if (connection.get().state !== state) connection.set({ state });
}

export function noteAnswer(): void {
  confirmed = true;
  become('online');
}

export function noteSilence({ renewing = false } = {}): void {
  if (renewing) confirmed = false;
  become(confirmed ? 'offline' : 'cannotSignIn');
}

/** Whether the server answered the last time it was asked. */
export function useOnline(): boolean {
  return useStore(connection).state === 'online';
}
