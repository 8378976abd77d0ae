/** Where a screen's `:id` is found, when that is not the list of the same name. */
const LISTS: Record<string, string> = {};

/** A URL for a screen's path, with the id of a record that this user can see. Where there is none, the id is made up. */
export async function sampleUrl(path: string, server: string, accessToken?: string) {
  const required = path.replace(/\/:\w+\?/g, '');
  const [start, rest] = required.split('/:');
  if (!rest) return required;
  const list = await fetch(`${server}/api${LISTS[start] ?? start}`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const id = /"id":"([^"]+)"/.exec(await list.text())?.[1];
  return required.replace(/:\w+/g, id ?? crypto.randomUUID());
}
