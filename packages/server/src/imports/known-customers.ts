import { randomUUID } from 'node:crypto';
import type { Customer } from '@haulyard/core/customers/api';
import type { Row } from '@haulyard/core/imports/row';
import { nameKey } from '@haulyard/core/imports/words';
import type { Work } from '../runtime/work';
import { inBatches, insertAll, type Step } from './plan';

const BLANK = {
  billingEmail: null,
  billingAddress: '',
  phone: '',
  termsDays: null,
  notes: '',
  taxExempt: false,
  archived: false,
  requiresPo: false,
};

export type KnownCustomer = Pick<Customer, 'id' | 'name' | keyof typeof BLANK>;

type NamingRow = Pick<Row<'customer'>, 'refuse' | 'note'>;

/** The company's customers by name, with those that an import is about to add. */
export class KnownCustomers {
  readonly added: KnownCustomer[] = [];
  private readonly byName = new Map<string, KnownCustomer>();
  private readonly namesakes = new Set<string>();

  static async of({ db }: Work): Promise<KnownCustomers> {
    const known = new KnownCustomers();
    for (const customer of await db.selectFrom('customers').selectAll().orderBy('archived').execute()) {
      const first = known.byName.get(nameKey(customer.name));
      if (!first) known.byName.set(nameKey(customer.name), customer);
      else if (!customer.archived) known.namesakes.add(first.id);
    }
    return known;
  }

  find(row: NamingRow, name: string): KnownCustomer | undefined {
    const customer = this.byName.get(nameKey(name));
    if (customer && this.namesakes.has(customer.id))
      row.refuse('customer', `Several of your customers are named ${name}. Merge or rename them first.`);
    return customer;
  }

  add(fields: Partial<KnownCustomer> & { name: string }): KnownCustomer {
    const customer = { ...BLANK, ...fields, id: randomUUID() };
    this.byName.set(nameKey(customer.name), customer);
    this.added.push(customer);
    return customer;
  }

  findOrAdd(row: NamingRow, name: string): KnownCustomer {
    const customer = this.find(row, name);
    if (!customer) row.note('customer', `${name} isn't one of your customers yet, and is added.`);
    return customer ?? this.add({ name });
  }

  steps(work: Work): Step[] {
    return inBatches(this.added, (batch) => insertAll(work, 'customers', batch));
  }
}
