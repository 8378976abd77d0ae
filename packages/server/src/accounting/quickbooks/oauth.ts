import { once } from 'node:events';
import { accountingApi } from '@haulyard/core/accounting/api';
import { conflict } from '@haulyard/core/contract/errors';
import type OAuthClient from 'intuit-oauth';
import { z } from 'zod';
import { readVariables } from '../../runtime/config';
import type { Services } from '../../runtime/services';
import { Disconnected, NeedsPerson, NoAnswer } from './faults';

const Variables = z.object({
  QUICKBOOKS_CLIENT_ID: z.string().optional(),
  QUICKBOOKS_CLIENT_SECRET: z.string().optional(),
  QUICKBOOKS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  /** Takes the place of all of Intuit's hosts. */
  QUICKBOOKS_URL: z.url().optional(),
});

export interface IntuitApp {
  clientId: string;
  clientSecret: string;
  environment: 'production' | 'sandbox';
  standInUrl?: string;
  apiUrl: string;
}

export interface Tokens {
  access: string;
  refresh: string;
}

export function intuitApp({ config }: Services): IntuitApp | null {
  const {
    QUICKBOOKS_CLIENT_ID: clientId,
    QUICKBOOKS_CLIENT_SECRET: clientSecret,
    QUICKBOOKS_ENVIRONMENT: environment,
    QUICKBOOKS_URL: standInUrl,
  } = readVariables(Variables, config.variables);
  const apiUrl =
    standInUrl ?? `https://${environment === 'sandbox' ? 'sandbox-' : ''}quickbooks.api.intuit.com`;
  return clientId && clientSecret ? { clientId, clientSecret, environment, standInUrl, apiUrl } : null;
}

export function redirectUri({ publicUrl }: Services): string {
  return publicUrl + accountingApi.callback.path;
}

/** Intuit's client keeps its addresses globally, so they are set and used without a pause between. */
async function withClient<Result>(
  services: Services,
  call: (client: OAuthClient) => Result,
): Promise<Awaited<Result>> {
  const app = intuitApp(services);
  if (!app) throw conflict('This server has no QuickBooks keys yet. Whoever runs it can add them.');
  const { default: Client } = await import('intuit-oauth');
  const client = new Client({ ...app, redirectUri: redirectUri(services) });
  const at = (host: string, path: string): string => (app.standInUrl ?? `https://${host}.intuit.com`) + path;
  client.setAuthorizeURLs({
    authorizeEndpoint: at('appcenter', '/connect/oauth2'),
    tokenEndpoint: at('oauth.platform', '/oauth2/v1/tokens/bearer'),
    revokeEndpoint: at('developer.api', '/v2/oauth2/tokens/revoke'),
    userInfoEndpoint: at('accounts.platform', '/v1/openid_connect/userinfo'),
  });
  return await call(client);
}

/** The client has no time limit of its own. */
function within<Result>(ms: number, call: Promise<Result>): Promise<Result> {
  return Promise.race([
    call,
    once(AbortSignal.timeout(ms), 'abort').then(() => Promise.reject(new NoAnswer())),
  ]);
}

async function tokensFrom(grant: ReturnType<OAuthClient['refresh']>): Promise<Tokens> {
  try {
    const { access_token, refresh_token } = (await within(20_000, grant)).getToken();
    return { access: access_token!, refresh: refresh_token! };
  } catch (failure) {
    const { error } = failure as { error?: string };
    if (error === 'invalid_client')
      throw new NeedsPerson("Intuit refuses this server's QuickBooks keys. Whoever runs it must check them.");
    throw error === 'invalid_grant' ? new Disconnected() : new NoAnswer();
  }
}

export function signInUrl(services: Services, state: string): Promise<string> {
  return withClient(services, (client) =>
    client.authorizeUri({ scope: 'com.intuit.quickbooks.accounting', state }),
  );
}

export function exchangeCode(services: Services, code: string): Promise<Tokens> {
  return withClient(services, (client) =>
    tokensFrom(client.createToken(`?${new URLSearchParams({ code })}`)),
  );
}

export function refreshTokens(services: Services, { refresh }: Tokens): Promise<Tokens> {
  return withClient(services, (client) => tokensFrom(client.refreshUsingToken(refresh)));
}

export function revokeTokens(services: Services, { refresh }: Tokens): Promise<boolean> {
  return withClient(services, (client) => within(6000, client.revoke({ refresh_token: refresh }))).then(
    () => true,
    () => false,
  );
}
