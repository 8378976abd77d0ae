import type { Services } from '../../runtime/services';
import type { Entities, Entity, Saved } from './entities';
import { CODES, Disconnected, Fault, isFault, NoAnswer } from './faults';
import { intuitApp } from './oauth';
import { accessToken } from './tokens';

type Lists = { [Name in Entity]?: Entities[Name][] };

type Reply = Partial<Entities> & {
  Fault?: { Error: { Message: string; Detail?: string; code: string }[] };
  QueryResponse?: Lists;
  CDCResponse?: { QueryResponse: Lists[] }[];
  time: string;
};

const PAGE = 1000;
const TIME_LIMIT_MS = 60_000;
const FEED_REACH_MS = 29 * 86_400_000;
const THROTTLED = '3001';
const SYSTEM_FAULT = '10000';

/** Text as a value in a query. */
export function quoted(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

/** One company's books, through the Accounting API. */
export class QuickBooks {
  constructor(
    private readonly services: Services,
    private readonly companyId: string,
    private readonly realmId: string,
  ) {}

  async query<Name extends Entity>(entity: Name, where = '', limit = Infinity): Promise<Entities[Name][]> {
    const found: Entities[Name][] = [];
    const size = Math.min(limit, PAGE);
    for (;;) {
      const query = `select * from ${entity}${where && ` where ${where}`} startposition ${found.length + 1} maxresults ${size}`;
      const lists: Lists = (await this.send('query', { query })).QueryResponse ?? {};
      const page = lists[entity] ?? [];
      found.push(...page);
      if (page.length < size || found.length >= limit) return found;
    }
  }

  async read<Name extends Entity>(entity: Name, id: string): Promise<Entities[Name] | undefined> {
    try {
      return (await this.send(`${entity.toLowerCase()}/${encodeURIComponent(id)}`))[entity] as Entities[Name];
    } catch (error) {
      if (isFault(error, CODES.missing)) return undefined;
      throw error;
    }
  }

  async company(): Promise<Entities['CompanyInfo']> {
    return (await this.read('CompanyInfo', this.realmId))!;
  }

  async preferences(): Promise<Entities['Preferences']> {
    return (await this.send('preferences')).Preferences!;
  }

  async write<Name extends Entity>(
    entity: Name,
    body: object,
    parameters: Record<string, string> = {},
  ): Promise<Entities[Name]> {
    return (await this.send(entity.toLowerCase(), parameters, body))[entity] as Entities[Name];
  }

  /** Changes only `fields`, reading the record again if someone has just changed it. */
  async update<Name extends Entity>(
    entity: Name,
    record: Saved,
    fields: object,
    parameters?: Record<string, string>,
  ): Promise<Entities[Name]> {
    const send = ({ Id, SyncToken }: Saved): Promise<Entities[Name]> =>
      this.write(entity, { ...fields, Id, SyncToken }, parameters);
    return send(record).catch(async (error: unknown) => {
      if (!isFault(error, CODES.stale)) throw error;
      return send((await this.read(entity, record.Id)) ?? record);
    });
  }

  /** Each kind is struck out in its own way, and a credit memo can only be deleted. */
  async strikeOut(entity: 'Invoice' | 'CreditMemo' | 'Payment', record: Saved): Promise<void> {
    if (entity === 'Payment')
      await this.update(entity, record, { sparse: true }, { operation: 'update', include: 'void' });
    else await this.update(entity, record, {}, { operation: entity === 'Invoice' ? 'void' : 'delete' });
  }

  /** Only the change feed tells of deletions, but it reaches back just 30 days and 1,000 records. Queries find the rest. */
  async changes(entities: Entity[], since: Date): Promise<{ changed: Lists; time: string }> {
    const reach = new Date(Math.max(+since, +this.services.clock.now() - FEED_REACH_MS));
    const { CDCResponse = [], time } = await this.send('cdc', {
      entities: entities.join(),
      changedSince: toSecond(reach),
    });
    const changed: Lists = Object.assign({}, ...CDCResponse.flatMap(({ QueryResponse }) => QueryResponse));
    const listed = (entity: Entity): Saved[] => changed[entity] ?? [];
    if (reach > since || entities.flatMap(listed).length >= PAGE) {
      for (const entity of entities) {
        const standing = await this.query(entity, `MetaData.LastUpdatedTime >= ${quoted(toSecond(since))}`);
        Object.assign(changed, {
          [entity]: [...listed(entity).filter(({ status }) => status === 'Deleted'), ...standing],
        });
      }
    }
    return { changed, time };
  }

  private async send(
    path: string,
    parameters: Record<string, string> = {},
    body?: object,
    refused?: string,
  ): Promise<Reply> {
    const { services, companyId, realmId } = this;
    const app = intuitApp(services);
    if (!app) throw new Disconnected();
    // Read for each call, so that a disconnection stops a sync that is under way.
    const token = await accessToken(services, companyId, refused);
    const url = `${app.apiUrl}/v3/company/${realmId}/${path}?${new URLSearchParams({ ...parameters, minorversion: '75' })}`;
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        accept: 'application/json',
        'content-type': 'application/json',
      },
      ...(body && { body: JSON.stringify(body) }),
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    }).catch(() => Promise.reject(new NoAnswer()));
    const { status } = response;
    const reply = (await response.json().catch(() => null)) as Reply | null;
    // A fault can come with HTTP 200.
    const fault = reply?.Fault?.Error[0];
    if (response.ok && reply && !fault) return reply;

    const code = fault?.code.replace(/^0+/, '') ?? '';
    services.log.info(
      { companyId, status, code, intuitTid: response.headers.get('intuit_tid') },
      'QuickBooks refused a call',
    );
    if (status === 401 && !refused) return this.send(path, parameters, body, token);
    if (status === 429 || code === THROTTLED) throw new NoAnswer(true);
    if (status === 401 || status === 403) throw new Disconnected();
    if (!fault || status >= 500 || code === SYSTEM_FAULT) throw new NoAnswer();
    throw new Fault(code, fault.Detail ?? fault.Message);
  }
}

function toSecond(moment: Date): string {
  return `${moment.toISOString().slice(0, 19)}+00:00`;
}
