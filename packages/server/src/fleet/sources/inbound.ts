import type { Receipt } from '@haulyard/core/fleet/api';
import { inboundApi } from '@haulyard/core/fleet/inbound-api';
import { type Exchange, openRoute, type Route, type Sendable } from '../../http/route';
import { receive } from '../pipeline/receive';
import { itemsOf, jsonIn, type Message, readOwnPing } from '../protocols/message';
import { readOsmAnd } from '../protocols/osmand';
import { readTraccar } from '../protocols/traccar';
import { authenticate, type Pusher } from './authenticate';

function deliver({ services }: Exchange, source: Pusher, messages: Message[]): Promise<Receipt> {
  return receive(services, source.companyId, { sender: { kind: 'source', sourceId: source.id }, messages });
}

async function takeOsmAnd(exchange: Exchange, { key }: { key: string }): Promise<Sendable> {
  const source = await authenticate(exchange, 'osmand', key);
  const messages = readOsmAnd({
    query: exchange.request.query as object,
    body: exchange.bytes.toString(),
    speedUnit: source.speedUnit!,
    now: exchange.services.clock.now().getTime(),
  });
  await deliver(exchange, source, messages);
  return { body: '', contentType: 'text/plain' };
}

/** The systems that send positions to us over HTTP. */
export const inboundRoutes: Route[] = [
  openRoute(inboundApi.json, async (exchange) =>
    deliver(exchange, await authenticate(exchange, 'json'), itemsOf(jsonIn(exchange.bytes)).map(readOwnPing)),
  ),
  openRoute(inboundApi.traccar, async (exchange) =>
    deliver(exchange, await authenticate(exchange, 'traccar'), [readTraccar(jsonIn(exchange.bytes))]),
  ),
  openRoute(inboundApi.osmand, takeOsmAnd),
  openRoute(inboundApi.osmandQuery, takeOsmAnd),
];
