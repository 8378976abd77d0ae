import type { z } from 'zod';
import { type Message, parseJson } from '../protocols/message';

/** How requests leave the server. Tests pass one that leads to a stand-in; no setting changes an address. */
export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** One page of a provider's positions. */
export interface Poll<State> {
  messages: Message[];
  /** Kept with the positions, and passed to the next poll. */
  state: State;
  /** The next page is ready now. */
  more: boolean;
}

export type Poller<Credentials, State> = (
  fetch: Fetch,
  credentials: Credentials,
  state: State | null,
  now: Date,
) => Promise<Poll<State>>;

/** A failure in words for the Integrations screen. */
export class ProviderError extends Error {
  constructor(
    message: string,
    readonly details: { status?: number; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

const TIMEOUT_MS = 20_000;

export function retryAfter(response: Response): number | undefined {
  return Number(response.headers.get('retry-after')) || undefined;
}

/** Redirects are refused, since one would take the key to an address that nobody here chose. */
export async function request(
  fetch: Fetch,
  provider: string,
  url: string,
  init: RequestInit,
): Promise<{ response: Response; body: unknown }> {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return { response, body: parseJson(await response.text()) };
  } catch {
    throw new ProviderError(`Can't reach ${provider}.`);
  }
}

/** The reply in the shape of `schema`, or an error that says what went wrong. */
export function replyOf<Schema extends z.ZodType>(
  provider: string,
  schema: Schema,
  { response, body }: { response: Response; body: unknown },
): z.output<Schema> {
  const { status } = response;
  if (status === 401 || status === 403) {
    throw new ProviderError(
      `${provider} refused the key. Check that it is current and may read vehicle locations.`,
      { status },
    );
  }
  if (status === 429)
    throw new ProviderError(`${provider} asked us to slow down.`, {
      status,
      retryAfterSeconds: retryAfter(response),
    });
  if (!response.ok)
    throw new ProviderError(`${provider} answered with an error (HTTP ${status}).`, { status });
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ProviderError(`${provider} sent a reply that could not be read.`);
  return parsed.data;
}
