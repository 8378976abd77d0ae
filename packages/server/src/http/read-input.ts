import { type Endpoint, takesJsonBody } from '@haulyard/core/contract/endpoint';
import { ApiError, fieldErrors } from '@haulyard/core/contract/errors';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const MAX_DEPTH = 32;

export function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function refuse(message: string, fields?: Record<string, string>): ApiError {
  return new ApiError(400, { code: 'invalid', message, fields });
}

/** A URL holds only text, so each value becomes the type that its field declares. */
function fromText(value: unknown, schema: JsonSchema | undefined): unknown {
  const { type, items } = schema?.anyOf?.[0] ?? schema ?? {};
  if (type === 'array') return [value].flat().map((one) => fromText(one, items as JsonSchema));
  if (type === 'boolean' && (value === 'true' || value === 'false')) return value === 'true';
  if ((type === 'number' || type === 'integer') && typeof value === 'string' && value !== '')
    return Number(value);
  return value;
}

/** PostgreSQL stores neither NUL nor half a surrogate pair, and nothing real nests this deep. */
function checkStorable(value: unknown, path: string[]): void {
  if (path.length > MAX_DEPTH) throw refuse(`The request is nested more than ${MAX_DEPTH} levels deep.`);
  if (typeof value === 'string' && (value.includes('\0') || /\p{Surrogate}/u.test(value))) {
    const cause = 'This holds a character that cannot be stored, such as NUL';
    throw refuse(`${path.join('.')}: ${cause}`, { [path.join('.')]: cause });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const key in value) {
    path.push(key);
    checkStorable((value as Record<string, unknown>)[key], path);
    path.pop();
  }
}

/** The path's parameters with the body or the query, as one object that is not yet validated. */
export function gatherInput(endpoint: Endpoint, schema: JsonSchema, request: FastifyRequest): unknown {
  const inUrl = {
    ...(takesJsonBody(endpoint) ? {} : (request.query as object)),
    ...(request.params as object),
  };
  const fields = Object.entries(inUrl).map(([name, value]) => [
    name,
    fromText(value, schema.properties?.[name] as JsonSchema),
  ]);
  const body = takesJsonBody(endpoint) ? (request.body ?? {}) : {};
  if (typeof body !== 'object') throw refuse('Send a JSON object, with the content type application/json.');
  const input =
    Array.isArray(body) && fields.length === 0 ? body : { ...body, ...Object.fromEntries(fields) };
  checkStorable(input, []);
  return input;
}

export function validate(endpoint: Endpoint, input: unknown): unknown {
  const parsed = endpoint.input.safeParse(input);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  const fields = Object.fromEntries(Object.entries(fieldErrors(parsed.error)).slice(-100));
  throw refuse(path.length > 0 ? `${path.join('.')}: ${message}` : message, fields);
}
