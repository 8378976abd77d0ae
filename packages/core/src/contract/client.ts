import { type Endpoint, type InputOf, type OutputOf, pathParameters, takesJsonBody } from './endpoint';
import { ApiError, ErrorBody } from './errors';
import { CHANGED_HEADER, type Topic } from './realtime';

export interface CallOptions {
  /** The same key gives the same result, however often a write is sent. */
  idempotencyKey?: string;
  /** The bytes, for an endpoint that takes an upload. */
  body?: Blob | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export type Call = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: CallOptions,
) => Promise<OutputOf<E>>;

export interface ClientSettings {
  baseUrl: string;
  accessToken?: string;
  onChanged?: (topics: Topic[]) => void;
}

/** The path and query that carry `input` to `endpoint`. */
export function pathOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): string {
  const fields = input as Record<string, unknown>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(fields[name])),
  );
  if (takesJsonBody(endpoint)) return path;

  const inPath = pathParameters(endpoint);
  const query = Object.entries(fields)
    .filter(([name, value]) => value != null && !inPath.includes(name))
    .flatMap(([name, value]) => [value].flat().map((one) => `${name}=${encodeURIComponent(String(one))}`));
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

/** Every failure, a lost connection included, is thrown as an ApiError. */
export function createClient({ baseUrl, accessToken, onChanged }: ClientSettings): Call {
  return async <E extends Endpoint>(endpoint: E, input: InputOf<E>, options: CallOptions = {}) => {
    const headers: Record<string, string> = {};
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (options.idempotencyKey) headers['idempotency-key'] = options.idempotencyKey;
    const body = takesJsonBody(endpoint) ? JSON.stringify(input) : options.body;
    if (body) headers['content-type'] = endpoint.upload ? 'application/octet-stream' : 'application/json';

    try {
      const request = { method: endpoint.method, headers, body, signal: options.signal };
      const response = await fetch(baseUrl + pathOf(endpoint, input), request as RequestInit);
      if (!response.ok) throw await refusalIn(response);
      const result = await (endpoint.output.meta()?.download ? response.blob() : response.json());
      const changed = response.headers.get(CHANGED_HEADER);
      if (changed) onChanged?.(changed.split(',') as Topic[]);
      return result as OutputOf<E>;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(0, {
        code: 'unreachable',
        message: "Can't reach the server. Check your connection.",
      });
    }
  };
}

async function refusalIn(response: Response): Promise<ApiError> {
  const body = ErrorBody.safeParse(await response.json().catch(() => null));
  if (body.success) return new ApiError(response.status, body.data);
  // A proxy or a Wi-Fi sign-in page answered, so the server has refused nothing.
  return new ApiError(0, {
    code: 'unreachable',
    message: `The server didn't answer (HTTP ${response.status}).`,
  });
}
