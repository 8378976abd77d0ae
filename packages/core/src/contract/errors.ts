import { z } from 'zod';

export const ErrorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** The cause for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;

/** A refusal in words that a person can act on. The server sends it, and the client throws it again. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  /** `status` is 0 when no answer came. */
  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }

  /** The same request may succeed later. */
  get transient(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError(400, { code: 'invalid', message, fields: { [field]: message } });
}

export function unauthorized(message = 'Sign in to go on.'): ApiError {
  return new ApiError(401, { code: 'unauthorized', message });
}

export function forbidden(message = "You don't have access to this."): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

export function notFound(message = "This record doesn't exist, or was deleted."): ApiError {
  return new ApiError(404, { code: 'notFound', message });
}

/** The request is well formed, but the record's present state rules it out. */
export function conflict(message: string, code = 'conflict'): ApiError {
  return new ApiError(409, { code, message });
}

export function changedMeanwhile(what: string): ApiError {
  return conflict(
    `Someone else has just changed this ${what}. Check their change, then try again.`,
    'changed',
  );
}

export function unavailable(message: string): ApiError {
  return new ApiError(503, { code: 'unavailable', message });
}

/** The first cause for each field, by dotted path: the shape that forms and the API both show. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]).reverse());
}
