import { accountsApi } from '@haulyard/core/accounts/api';
import { createClient } from '@haulyard/core/contract/client';
import { invalid } from '@haulyard/core/contract/errors';
import { session, setServer } from '../api';
import { go, launch } from '../navigation/go';

/** The server and screen in a typed address or an invite link. With no scheme it is https. */
export function readAddress(typed: string): { server: string; path: string } | undefined {
  const [, scheme = 'https://', host, path = '/'] =
    /^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)(\/\S*)?$/i.exec(typed.trim()) ?? [];
  return host ? { server: (scheme + host).toLowerCase(), path } : undefined;
}

/** Points this phone at a hauler's server, once it answers as one, and opens the link's screen. */
export async function connectTo(typed: string): Promise<void> {
  const address = readAddress(typed);
  if (!address) throw invalid('address', 'Enter an address, like dispatch.example.com');
  const answer = await createClient({ baseUrl: address.server })(accountsApi.welcome, {}).catch(() => null);
  if (!accountsApi.welcome.output.safeParse(answer).success) {
    throw invalid('address', 'No Haulyard server answered there. Check the address and your connection.');
  }
  if (address.server === session.get().server) return go(address.path, { replace: true });
  launch.wanted = address.path;
  await setServer(address.server);
}
