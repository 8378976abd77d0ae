import type { Services } from '../../runtime/services';
import { inCompany, type Work } from '../../runtime/work';
import { Disconnected } from './faults';
import { refreshTokens, type Tokens } from './oauth';

export async function storedTokens({ db, services }: Work): Promise<Tokens | null> {
  const row = await db.selectFrom('accountingTokens').select('sealedTokens').forUpdate().executeTakeFirst();
  const text = row && services.secrets.unseal(row.sealedTokens);
  return text ? (JSON.parse(text) as Tokens) : null;
}

export async function storeTokens({ db, services }: Work, tokens: Tokens): Promise<void> {
  const row = { sealedTokens: services.secrets.seal(JSON.stringify(tokens)) };
  await db
    .insertInto('accountingTokens')
    .values(row)
    .onConflict((clash) => clash.column('companyId').doUpdateSet(row))
    .execute();
}

/**
 * An access token other than `refused`. A refresh may end the old refresh token, so the row stays locked throughout:
 * one caller refreshes, and the new pair is committed before anyone uses it.
 */
export function accessToken(services: Services, companyId: string, refused?: string): Promise<string> {
  return inCompany(services, companyId, async (work) => {
    const stored = await storedTokens(work);
    if (!stored) throw new Disconnected();
    if (stored.access !== refused) return stored.access;
    const fresh = await refreshTokens(services, stored);
    await storeTokens(work, fresh);
    return fresh.access;
  });
}
