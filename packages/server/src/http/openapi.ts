import { type Endpoint, pathParameters, takesJsonBody } from '@haulyard/core/contract/endpoint';
import { ErrorBody } from '@haulyard/core/contract/errors';
import { VERSION } from '../version';
import { type JsonSchema, jsonSchemaOf } from './read-input';

const json = (schema: object): object => ({ 'application/json': { schema } });

function whoMayCall({ access }: Endpoint): string {
  if (access === 'public') return 'Needs no sign-in.';
  return access === 'operator' ? "For the first company's admins." : `For these roles: ${access.join(', ')}.`;
}

function operation(endpoint: Endpoint): object {
  const input = jsonSchemaOf(endpoint.input, 'input');
  const inPath = pathParameters(endpoint);
  const fields = Object.entries(input.properties ?? {});
  const parameters: object[] = fields
    .filter(([name]) => inPath.includes(name) || !takesJsonBody(endpoint))
    .map(([name, schema]) => ({
      name,
      schema,
      in: inPath.includes(name) ? 'path' : 'query',
      required: input.required?.includes(name) ?? false,
    }));
  if (endpoint.method !== 'GET' && endpoint.access !== 'public')
    parameters.push({ $ref: '#/components/parameters/IdempotencyKey' });

  const body: JsonSchema = input.properties
    ? {
        ...input,
        properties: Object.fromEntries(fields.filter(([name]) => !inPath.includes(name))),
        required: input.required?.filter((name) => !inPath.includes(name)),
      }
    : input;
  const content = endpoint.upload
    ? { 'application/octet-stream': {} }
    : takesJsonBody(endpoint) && json(body);

  return {
    summary: endpoint.summary,
    description: whoMayCall(endpoint),
    tags: [endpoint.path.replace(/^\/(api\/)?/, '').split('/')[0]],
    security: endpoint.access === 'public' ? [] : [{ accessToken: [] }],
    parameters,
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      200: {
        description: 'Done',
        content: endpoint.output.meta()?.download
          ? { '*/*': {} }
          : json(jsonSchemaOf(endpoint.output, 'output')),
      },
      default: {
        description: 'Refused, with the cause',
        content: json({ $ref: '#/components/schemas/Error' }),
      },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      operation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Haulyard', version: VERSION },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: { Error: jsonSchemaOf(ErrorBody, 'output') },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'A write sent again with the same key, within 30 days, takes effect once.',
          schema: { type: 'string', maxLength: 200 },
        },
      },
    },
  };
}
