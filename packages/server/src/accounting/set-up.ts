import type { SetUpChoices } from '@haulyard/core/accounting/api';
import type { AccountingSettings } from '@haulyard/core/accounting/settings';
import { conflict, invalid } from '@haulyard/core/contract/errors';
import { audit } from '../audit/audit';
import { syncNow } from './problems';
import { queueSync } from './queue';
import { saveConnection, type Session } from './session';

type Named = SetUpChoices['accounts'];

function named(records: { Id: string; Name: string; FullyQualifiedName?: string }[]): Named {
  return records
    .map(({ Id, Name, FullyQualifiedName = Name }) => ({ id: Id, name: FullyQualifiedName }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function setUpChoices({ books }: Session): Promise<SetUpChoices & { name: string }> {
  const [accounts, items, taxCodes, { TaxPrefs, CurrencyPrefs }, { Country, CompanyName }] =
    await Promise.all([
      books.query('Account', "AccountType = 'Income'"),
      books.query('Item'),
      books.query('TaxCode'),
      books.preferences(),
      books.company(),
    ]);
  return {
    name: CompanyName,
    accounts: named(accounts),
    items: named(items.filter(({ Type }) => Type === 'Service' || Type === 'NonInventory')),
    // "TAX" and "NON" only mark lines.
    taxCodes: named(taxCodes.filter(({ Id }) => /^\d+$/.test(Id))),
    taxStyle: !TaxPrefs?.UsingSalesTax ? 'off' : Country === 'US' ? 'us' : 'byLine',
    currency: CurrencyPrefs?.HomeCurrency?.value ?? null,
  };
}

export async function setUp(session: Session, settings: AccountingSettings): Promise<void> {
  const { company, connection } = session;
  const { name, accounts, items, taxCodes, taxStyle, currency } = await setUpChoices(session);
  if (currency && currency !== company.currency)
    throw conflict(
      `These books are kept in ${currency}, and you bill in ${company.currency}. Connect a QuickBooks company in ${company.currency}.`,
    );
  const check = (field: string, id: string | null, among: Named, isNeeded = false): void => {
    if (id ? !among.some((choice) => choice.id === id) : isNeeded)
      throw invalid(field, 'Choose one from the list');
  };
  check('incomeAccountId', settings.incomeAccountId, accounts);
  check('taxCodeId', settings.taxCodeId, taxCodes, taxStyle !== 'off' && Number(company.taxRate) > 0);
  check('exemptCodeId', settings.exemptCodeId, taxCodes, taxStyle === 'byLine');
  for (const [kind, id] of Object.entries(settings.items)) check(`items.${kind}`, id, items);

  await session.transact(async (work) => {
    await saveConnection(work, {
      name,
      settings: JSON.stringify({ ...settings, taxStyle }),
      setUpAt: connection.setUpAt ?? work.now,
    });
    for (const kind of ['invoice', 'creditUse', 'payment'] as const) await queueSync(work, kind);
    await syncNow(work, { fix: 'setUp' });
    await audit(work, 'companies', company.id, 'Changed the QuickBooks set-up');
  });
}
