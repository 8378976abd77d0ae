import type { Receipt } from '@haulyard/core/fleet/api';
import type { SourcedFix } from '@haulyard/core/fleet/fix';
import type { Message } from '../protocols/message';

/** Who sent some messages, once its credential has been checked. A phone's messages name the truck as their device. */
export type Sender =
  | { kind: 'phone'; driverId: string }
  | { kind: 'tracker'; imei: string }
  | { kind: 'source'; sourceId: string };

/** One request, frame or polled page. */
export interface Delivery {
  sender: Sender;
  messages: Message[];
}

/** A fix that passed the filter, with the receipt on which it is counted. */
export interface Ping {
  truckId: string;
  fix: SourcedFix;
  receipt: Receipt;
}

export function originOf(sender: Sender): string {
  return sender.kind === 'source' ? sender.sourceId : sender.kind;
}
