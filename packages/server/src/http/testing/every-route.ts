// Makes requests for any endpoint from its declared input.
import { randomUUID } from 'node:crypto';
import { pathOf } from '@haulyard/core/contract/client';
import { type Endpoint, takesJsonBody } from '@haulyard/core/contract/endpoint';
import { features } from '../../features';
import { TEST_START } from '../../testing/server';
import { jsonSchemaOf } from '../read-input';

export const ROUTES = features
  .flatMap((feature) => feature.routes ?? [])
  .map(({ endpoint }) => {
    const schema = jsonSchemaOf(endpoint.input, 'input');
    return { endpoint, schema, name: `${endpoint.method} ${endpoint.path}`, fields: fieldsOf(schema) };
  });

function variantOf(schema) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return variants ? variantOf({ table: schema.table, ...variants[0] }) : schema;
}

/** Every field, however deep, by its path. */
function fieldsOf(whole, path: (string | number)[] = []) {
  const schema = variantOf(whole);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, child]) => [
    { path: [...path, key], schema: variantOf(child) },
    ...fieldsOf(child, [...path, key]),
  ]);
}

const LIKELY = {
  size: 20,
  material: 'Mixed waste',
  lat: 39.8,
  lon: -89.64,
  country: 'US',
  currency: 'USD',
  timezone: 'America/Chicago',
  phone: '217-555-0100',
};

/** A plausible input with its required fields, and with `value` at `path`. `ids` gives a row of each table. */
export function exampleOf(whole, ids: Record<string, string>, change?: { path; value }, name = '') {
  if (change?.path.length === 0) return change.value;
  const schema = variantOf(whole);
  const inner = (key, child) =>
    exampleOf(
      child,
      ids,
      change?.path[0] === key ? { ...change, path: change.path.slice(1) } : undefined,
      key,
    );
  if (schema.table) return ids[schema.table];
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  if (name in LIKELY) return LIKELY[name];
  switch (schema.format ?? schema.type) {
    case 'object': {
      const wanted = Object.entries(schema.properties ?? {}).filter(
        ([key]) => schema.required?.includes(key) || change?.path[0] === key,
      );
      return Object.fromEntries(wanted.map(([key, child]) => [key, inner(key, child)]));
    }
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map((child, index) => inner(index, child));
    case 'uuid':
      return randomUUID();
    case 'date':
      return TEST_START.slice(0, 10);
    case 'date-time':
      return TEST_START;
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    default:
      return /email/i.test(name) ? 'someone@example.test' : '1'.repeat(schema.minLength || 1);
  }
}

/** A row of each table that any input refers to. */
export async function referredRows(
  idIn: (table: string) => Promise<string>,
): Promise<Record<string, string>> {
  const tables = new Set(ROUTES.flatMap(({ fields }) => fields.flatMap(({ schema }) => schema.table ?? [])));
  return Object.fromEntries(await Promise.all([...tables].map(async (table) => [table, await idIn(table)])));
}

export async function send({ url }: { url: string }, person, endpoint: Endpoint, input, rawBody?: string) {
  const body = rawBody ?? (takesJsonBody(endpoint) ? JSON.stringify(input) : endpoint.upload && 'a,b\n1,2\n');
  const response = await fetch(url + pathOf(endpoint, input), {
    method: endpoint.method,
    redirect: 'manual',
    body,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(person && { authorization: `Bearer ${person.tokens.accessToken}` }),
    },
  });
  return { status: response.status, text: await response.text() };
}
