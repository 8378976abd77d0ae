// One company's books, keeping the rules that Intuit documents for the Accounting API.
import Big from 'big.js';
import type { Entities, Entity, Line, Sale, Saved } from '../quickbooks/entities';

export type Stored = Saved &
  Partial<Entities['Customer'] & Entities['Item'] & Entities['Payment'] & Entities['Account'] & Sale>;
export type Body = Partial<Stored> & { sparse?: boolean };

export class Refusal extends Error {
  constructor(
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

const WRITABLE = new Set(
  `Id SyncToken sparse Active DisplayName ParentRef PrimaryEmailAddr PrimaryPhone BillAddr ShipAddr Name Type IncomeAccountRef
  CustomerRef DocNumber TxnDate DueDate Line PrivateNote CustomerMemo TxnTaxDetail GlobalTaxCalculation TotalAmt PaymentRefNum
  AllowOnlineCreditCardPayment AllowOnlineACHPayment`.split(/\s+/),
);

function insist(holds: unknown, code: string, detail: string): asserts holds {
  if (!holds) throw new Refusal(code, detail);
}

const total = (lines: Line[] = []) => lines.reduce((sum, { Amount }) => sum.plus(Amount), Big(0));
const linkedTo = (type: string, { Line = [] }: Body) =>
  Line.filter(({ LinkedTxn }) => LinkedTxn?.[0]?.TxnType === type);

export class StandInBooks {
  country = 'US';
  currency = 'USD';
  usesSalesTax = true;
  /** Outside the US, what QuickBooks charges on lines with `taxCode`. */
  taxPercent = '0';
  vendors: string[] = [];
  closedThrough = '';
  deposited: string[] = [];
  readonly income: Stored;
  readonly taxCode: Stored;
  readonly exemptCode: Stored;
  private readonly records = new Map<string, { entity: Entity; record: Stored }>();

  constructor(
    readonly name: string,
    private readonly now: () => Date,
  ) {
    this.income = this.store('Account', { Name: 'Hauling income', AccountType: 'Income' });
    this.store('Account', { Name: 'Other income', AccountType: 'Income' });
    this.store('Account', { Name: 'Checking', AccountType: 'Bank' });
    this.store('Item', { Name: 'Roll-off service', Type: 'Service' });
    this.taxCode = this.store('TaxCode', { Name: 'Sales tax' });
    this.exemptCode = this.store('TaxCode', { Name: 'Exempt' });
  }

  all(entity: Entity, { withDeleted = false } = {}) {
    const kept = [...this.records.values()].filter(
      (one) => one.entity === entity && (withDeleted || !one.record.status),
    );
    return kept.map(({ record }) => (record.status ? record : this.read(entity, record.Id)));
  }

  read(entity: Entity, id = ''): Stored {
    const { entity: kind, record } = this.records.get(id) ?? {};
    insist(record && kind === entity && !record.status, '610', 'Object Not Found');
    if (entity !== 'Invoice' && entity !== 'CreditMemo') return record;
    const uses = this.all('Payment').flatMap((payment) => linkedTo(entity, payment));
    const Balance = Big(record.TotalAmt!)
      .minus(total(uses.filter(({ LinkedTxn }) => LinkedTxn![0]!.TxnId === id)))
      .toNumber();
    const subtotal = { DetailType: 'SubTotalLineDetail', Amount: total(record.Line).toNumber() };
    return {
      ...record,
      Balance,
      Line: [...record.Line!, subtotal],
      ...(entity === 'CreditMemo' && { RemainingCredit: Balance }),
    };
  }

  /** Creates, or with an `Id` updates. */
  save(entity: Entity, { sparse, ...body }: Body) {
    for (const field of Object.keys(body))
      insist(WRITABLE.has(field), '2010', `Unsupported property: ${field}`);
    const before = body.Id ? this.toChange(entity, body) : undefined;
    const record = { ...(sparse && before), ...body };
    if (entity === 'Customer') this.checkCustomer(record);
    else if (entity === 'Item') {
      this.checkRef('Account', record.IncomeAccountRef);
      insist(
        !this.all('Item').some(({ Name, Id }) => Name === record.Name && Id !== record.Id),
        '6240',
        'The name is in use',
      );
    } else {
      this.checkRef('Customer', record.CustomerRef);
      record.TxnDate ??= this.now().toISOString().slice(0, 10);
      insist(record.TxnDate > this.closedThrough, '6210', 'The account period has closed');
      insist((record.DocNumber ?? record.PaymentRefNum ?? '').length <= 21, '2050', 'The number is too long');
      if (entity === 'Payment') this.checkPayment(record);
      else this.checkSale(entity, record);
    }
    return this.read(entity, this.store(entity, record).Id);
  }

  void(entity: Entity, body: Body) {
    const record = this.toChange(entity, body);
    const Line = entity === 'Payment' ? [] : record.Line!.map((line) => ({ ...line, Amount: 0 }));
    this.unlink(record.Id);
    return this.store(entity, { ...record, Line, TotalAmt: 0, UnappliedAmt: 0, PrivateNote: 'Voided' });
  }

  delete(entity: Entity, body: Body) {
    const { Id } = this.toChange(entity, body);
    this.unlink(Id);
    return this.store(entity, { Id, status: 'Deleted' });
  }

  /** Skips the rules, for what the books hold from the start. */
  store(entity: Entity, fields: Body) {
    const { Id = String(this.records.size + 1) } = fields;
    const before = this.records.get(Id)?.record;
    const time = `${this.now().toISOString().slice(0, 19)}+00:00`;
    const MetaData = { CreateTime: before?.MetaData.CreateTime ?? time, LastUpdatedTime: time };
    const record: Stored = {
      ...fields,
      Id,
      MetaData,
      SyncToken: before ? String(Number(before.SyncToken) + 1) : '0',
    };
    this.records.set(Id, { entity, record });
    return record;
  }

  private toChange(entity: Entity, { Id, SyncToken }: Body) {
    const { TxnDate } = this.read(entity, Id);
    const { record } = this.records.get(Id!)!;
    insist(SyncToken === record.SyncToken, '5010', 'Stale Object Error');
    insist(!TxnDate || TxnDate > this.closedThrough, '6210', 'The account period has closed');
    insist(!this.deposited.includes(Id!), '6540', 'Deposited Transaction cannot be changed');
    return record;
  }

  private checkRef(entity: Entity, ref?: { value: string }) {
    const found = this.records.get(ref?.value ?? '');
    insist(ref, '2020', `Required parameter is missing: ${entity}`);
    insist(
      found?.entity === entity && found.record.Active !== false,
      '2500',
      `Invalid Reference Id: ${entity}`,
    );
  }

  private checkCustomer(customer: Body) {
    const { DisplayName: name = '', ParentRef } = customer;
    insist(!/[:\t\n]/.test(name), '2040', 'Invalid String');
    insist(name && name.length <= 100, '2050', 'The name is too long, or empty');
    const others = this.all('Customer').flatMap(({ Id, DisplayName }) =>
      Id === customer.Id ? [] : DisplayName!,
    );
    insist(
      ![...others, ...this.vendors].some((other) => other.toLowerCase() === name.toLowerCase()),
      '6240',
      'The name supplied already exists',
    );
    customer.Active ??= true;
    customer.FullyQualifiedName = ParentRef
      ? `${this.read('Customer', ParentRef.value).FullyQualifiedName}:${name}`
      : name;
  }

  private checkSale(entity: Entity, sale: Body) {
    const twin = [...this.records.values()].find(
      (other) => other.entity === entity && other.record.DocNumber === sale.DocNumber,
    );
    insist(!twin || twin.record.Id === sale.Id, '6140', 'Duplicate Document Number Error');
    // A line with no item is a comment, and its amount is ignored.
    sale.Line = sale.Line?.filter(({ SalesItemLineDetail }) => SalesItemLineDetail?.ItemRef) ?? [];
    for (const { Amount, SalesItemLineDetail } of sale.Line) {
      const { ItemRef, Qty, UnitPrice, TaxCodeRef } = SalesItemLineDetail!;
      this.checkRef('Item', ItemRef);
      insist(Big(Qty).times(UnitPrice).round(2).eq(Amount), '6070', 'Amount is not equal to UnitPrice * Qty');
      if (this.country === 'US')
        insist(/^(TAX|NON)$/.test(TaxCodeRef?.value ?? 'NON'), '6100', 'Invalid Line TaxCode');
      else if (this.usesSalesTax) this.checkRef('TaxCode', TaxCodeRef);
    }
    const coded = (code: string) =>
      sale.Line!.filter((line) => line.SalesItemLineDetail!.TaxCodeRef?.value === code);
    const given =
      coded('TAX').length > 0 && sale.TxnTaxDetail?.TxnTaxCodeRef ? sale.TxnTaxDetail.TotalTax : 0;
    const tax =
      this.country === 'US' ? given : total(coded(this.taxCode.Id)).times(this.taxPercent).div(100).round(2);
    sale.TotalAmt = total(sale.Line)
      .plus(this.usesSalesTax ? tax : 0)
      .toNumber();
  }

  private checkPayment(payment: Body) {
    const unapplied = Big(payment.TotalAmt!)
      .plus(total(linkedTo('CreditMemo', payment)))
      .minus(total(linkedTo('Invoice', payment)));
    insist(unapplied.gte(0), '6000', 'The amounts applied are more than the payment');
    payment.UnappliedAmt = unapplied.toNumber();
    for (const { TxnType, TxnId } of payment.Line?.flatMap(({ LinkedTxn = [] }) => LinkedTxn) ?? []) {
      const { CustomerRef } = this.read(TxnType as Entity, TxnId);
      insist(
        CustomerRef!.value === payment.CustomerRef!.value,
        '6000',
        "A linked transaction is another customer's",
      );
      // A payment raises its invoice's SyncToken.
      this.store(TxnType as Entity, this.records.get(TxnId)!.record);
    }
  }

  private unlink(id: string) {
    for (const payment of this.all('Payment')) {
      const Line = payment.Line?.filter(({ LinkedTxn }) => LinkedTxn?.[0]?.TxnId !== id);
      if (Line?.length === payment.Line?.length) continue;
      const UnappliedAmt = Math.max(
        0,
        Big(payment.TotalAmt!)
          .minus(total(linkedTo('Invoice', { Line })))
          .toNumber(),
      );
      this.store('Payment', { ...payment, Line, UnappliedAmt });
    }
  }
}
