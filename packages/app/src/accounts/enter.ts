import type { Tokens } from '@haulyard/core/accounts/api';
import { session, startSession } from '../api';
import { go } from '../navigation';

/** Signs in and leaves the form. A new user's navigator starts by itself; the same user's must be sent home. */
export async function enter(tokens: Tokens): Promise<void> {
  const before = session.get().me?.user.id;
  await startSession(tokens);
  if (session.get().me?.user.id === before) go('/', { replace: true });
}
