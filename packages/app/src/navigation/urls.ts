export type Params = Record<string, string | undefined>;

function decode(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A link that was cut off in the middle of an escape.
    return text;
  }
}

const segments = (path: string): string[] => path.split('/').filter(Boolean);

/** The values of `pattern`'s `:names` and of the query, or undefined when `url` is another screen's. */
export function matchUrl(pattern: string, url: string): Params | undefined {
  const [path = '', ...query] = url.replace(/#.*/, '').split('?');
  const [wanted, given] = [segments(pattern), segments(path)];
  if (given.length > wanted.length) return undefined;

  const params: Params = {};
  for (const pair of query.join('?').split('&').filter(Boolean)) {
    const [name = '', ...value] = pair.replaceAll('+', ' ').split('=');
    params[decode(name)] = decode(value.join('='));
  }
  for (const [index, part] of wanted.entries()) {
    const value = given[index];
    if (value === undefined ? !part.endsWith('?') : !part.startsWith(':') && part !== value) return undefined;
    if (value !== undefined && part.startsWith(':')) params[part.replace(/[:?]/g, '')] = decode(value);
  }
  return params;
}

/** Fills `pattern`'s `:names` from `params`, and puts the others in the query. Blank values are left out. */
export function urlOf(
  pattern: string,
  params: Record<string, string | number | null | undefined> = {},
): string {
  const rest = new Map(Object.entries(params).filter(([, value]) => value != null && value !== ''));
  const path = segments(pattern).flatMap((part) => {
    if (!part.startsWith(':')) return part;
    const name = part.replace(/[:?]/g, '');
    const value = rest.get(name);
    return rest.delete(name) ? encodeURIComponent(value!) : [];
  });
  const query = [...rest].map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value!)}`);
  return `/${path.join('/')}${query.length > 0 ? `?${query.join('&')}` : ''}`;
}
