import { type CallOptions, createClient } from '@haulyard/core/contract/client';
import type { Endpoint, InputOf, OutputOf } from '@haulyard/core/contract/endpoint';
import { ApiError } from '@haulyard/core/contract/errors';
import { noteAnswer, noteSilence } from './connection';
import { newId } from './ids';
import { renew, session } from './session';
import { refreshTopics } from './topics';

/** The server gives up after 8 s, so longer silence is a dead connection. Files may take as long as they need. */
const SILENCE_MS = 20_000;

/** Calls the server as the signed-in user. Reads on screen that the call changed are fetched again. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions = {},
): Promise<OutputOf<E>> {
  const { server, tokens, me } = session.get();
  const reads = endpoint.method === 'GET';
  const idempotencyKey = reads ? undefined : (options.idempotencyKey ?? newId());
  const accessToken = endpoint.access === 'public' ? undefined : tokens?.accessToken;

  const abort = new AbortController();
  const stop = (): void => abort.abort();
  options.signal?.addEventListener('abort', stop);
  const timer =
    endpoint.upload || endpoint.output.meta()?.download ? undefined : setTimeout(stop, SILENCE_MS);
  const send = (token?: string): Promise<OutputOf<E>> =>
    createClient({ baseUrl: server, accessToken: token, onChanged: refreshTopics })(endpoint, input, {
      body: options.body,
      idempotencyKey,
      signal: abort.signal,
    });

  try {
    const result = await send(accessToken).catch(async (error: ApiError) => {
      // Never repeat one user's request as the next user of this device.
      if (error.status !== 401 || !accessToken || session.get().me?.user.id !== me?.user.id) throw error;
      return send((await renew(accessToken)).accessToken);
    });
    if (accessToken) noteAnswer();
    return result;
  } catch (error) {
    const silent = error instanceof ApiError && (error.status === 0 || (reads && error.status === 503));
    if (silent && accessToken && !options.signal?.aborted) noteSilence();
    throw error;
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', stop);
  }
}

/**
 * A `call` for one button or form. While the outcome of a submission is unknown, sending the same again reuses its
 * idempotency key, so that it takes effect once.
 */
export function createSubmitter(): typeof call {
  const undecided = new Map<string, string>();
  return async (endpoint, input, options) => {
    if (options?.body) return call(endpoint, input, options);
    const submission = JSON.stringify([endpoint.method, endpoint.path, input]);
    const idempotencyKey = undecided.get(submission) ?? newId();
    undecided.set(submission, idempotencyKey);
    try {
      const result = await call(endpoint, input, { idempotencyKey, ...options });
      undecided.delete(submission);
      return result;
    } catch (error) {
      if (error instanceof ApiError && !error.transient) undecided.delete(submission);
      throw error;
    }
  };
}
