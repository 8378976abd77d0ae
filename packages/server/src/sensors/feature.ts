import type { Receipt } from '@haulyard/core/fleet/api';
import { inboundApi } from '@haulyard/core/fleet/inbound-api';
import type { PushKind } from '@haulyard/core/fleet/sources';
import { sensorsApi } from '@haulyard/core/sensors/api';
import { itemsOf, jsonIn } from '../fleet/protocols/message';
import { authenticate } from '../fleet/sources/authenticate';
import { type Exchange, openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { inCompany } from '../runtime/work';
import { flagOfflineSensors } from './flag-offline';
import { forgetSensor, linkSensor, unlinkSensor } from './link-sensor';
import { orderHaul } from './order-haul';
import { listSensors, sensorOf } from './queries';
import { takeUplinks } from './take-uplinks';
import { readChirpStack, readOwnReading, readThingsStack, type Uplinks } from './uplinks';

async function webhook(
  exchange: Exchange,
  kind: PushKind,
  read: (body: unknown) => Uplinks,
): Promise<Receipt> {
  const source = await authenticate(exchange, kind);
  const uplinks = read(jsonIn(exchange.bytes));
  return inCompany(exchange.services, source.companyId, (work) => takeUplinks(work, source, uplinks));
}

export const sensors: Feature = {
  routes: [
    route(sensorsApi.list, (work) => listSensors(work)),
    route(sensorsApi.ofContainer, sensorOf),
    route(sensorsApi.link, linkSensor),
    route(sensorsApi.unlink, unlinkSensor),
    route(sensorsApi.forget, forgetSensor),
    route(sensorsApi.orderHaul, orderHaul),
    openRoute(inboundApi.sensorJson, (exchange) =>
      webhook(exchange, 'sensorJson', (body) => itemsOf(body).map(readOwnReading)),
    ),
    openRoute(inboundApi.thingsStack, (exchange) => webhook(exchange, 'thingsStack', readThingsStack)),
    openRoute(inboundApi.chirpStack, (exchange, { event }) =>
      webhook(exchange, 'chirpStack', (body) => readChirpStack(event, body)),
    ),
  ],
  schedules: [flagOfflineSensors],
};
