import type { Readable } from 'node:stream';
import type { Endpoint, OutputOf, ParsedInputOf } from '@haulyard/core/contract/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/identify';
import type { Services } from '../runtime/services';
import type { UserWork } from '../runtime/work';

/** The answer of an endpoint whose output is `Download`. */
export type Sendable =
  | {
      body: Buffer | Readable | string;
      contentType: string;
      filename?: string;
      headers?: Record<string, string>;
    }
  | { redirect: string };

type Answer<E extends Endpoint> =
  OutputOf<E> extends Blob ? Sendable : OutputOf<E> extends Record<string, never> ? unknown : OutputOf<E>;

export interface Exchange {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
  /** Null for a public endpoint. */
  caller: Caller | null;
  /** An upload's bytes. */
  bytes: Buffer;
  /** Opens a transaction in the caller's company. */
  asCaller<Result>(operation: (work: UserWork) => Promise<Result>): Promise<Result>;
}

export type Route = { endpoint: Endpoint } & (
  | { inTransaction(work: UserWork, input: never, bytes: Buffer): Promise<unknown> }
  | { open(exchange: Exchange, input: never): Promise<unknown>; streams?: boolean }
);

/** The usual route: one transaction as the signed-in caller. A write with an idempotency key takes effect once. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (work: UserWork, input: ParsedInputOf<E>, bytes: Buffer) => Promise<Answer<E>>,
): Route {
  if (endpoint.access === 'public') throw new Error(`${endpoint.path} is public, so it needs openRoute`);
  return { endpoint, inTransaction: handle };
}

/**
 * For a public endpoint, or one that calls an outside service. It opens its own transactions, and makes its own writes
 * safe to repeat. With `streams`, it reads its upload from `request.raw` and has no time limit.
 */
export function openRoute<E extends Endpoint>(
  endpoint: E,
  handle: (exchange: Exchange, input: ParsedInputOf<E>) => Promise<Answer<E>>,
  { streams = false } = {},
): Route {
  return { endpoint, open: handle, streams };
}
