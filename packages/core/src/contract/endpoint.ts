import type { z } from 'zod';
import type { Role } from '../accounts/roles';
import type { Topic } from './realtime';

/**
 * Who may call an endpoint.
 * - A list of roles: signed-in users with one of them. Each `ref()` in the input must also be theirs to see.
 * - `operator`: an admin of the first company, for what concerns the whole server.
 * - `public`: no sign-in. The handler checks any credential of its own (a slug, a device key, a signature).
 */
export type Access = readonly Role[] | 'operator' | 'public';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: Method;
  /** `:name` segments are filled from the input. The other fields go in the query (GET, DELETE, uploads) or the body. */
  path: string;
  summary: string;
  access: Access;
  input: Input;
  output: Output;
  /** For a read: the topics whose changes make the app fetch it again. */
  topics?: readonly Topic[];
  /** The body is raw bytes (a file, or a signed webhook), up to this size. */
  upload?: { maxBytes: number };
  /** Largest JSON body, where the default of 1 MB is too small. */
  maxBodyBytes?: number;
  /** Calls a minute from one address, for an endpoint that guessing could abuse. */
  perMinute?: number;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export function endpoint<Input extends z.ZodType, Output extends z.ZodType>(
  declaration: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return declaration;
}

export function takesJsonBody({ method, upload }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE' && !upload;
}

export function pathParameters({ path }: Endpoint): string[] {
  return path.match(/(?<=:)\w+/g) ?? [];
}
