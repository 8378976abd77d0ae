import type { Socket } from 'node:net';
import type { Report } from '@haulyard/core/fleet/fix';
import type { Services } from '../../runtime/services';
import { receive } from '../pipeline/receive';
import {
  acknowledgement,
  BadChecksum,
  BadFrame,
  claimedRecords,
  decodeFrame,
  type Piece,
  readFrame,
  readGreeting,
} from '../protocols/teltonika';

const GREETING_MS = 15_000;
/** A parked tracker may report only hourly. One that is cut off sooner just connects again. */
const SILENCE_MS = 65 * 60_000;

/** The greeting and then each frame, however TCP has split or joined them. It reads no further ahead than it is asked. */
async function* piecesFrom(socket: Socket): AsyncGenerator<Piece, undefined> {
  let read = readGreeting;
  let bytes = Buffer.alloc(0);
  for await (const chunk of socket) {
    bytes = Buffer.concat([bytes, chunk as Buffer]);
    for (let piece = read(bytes); piece; piece = read(bytes)) {
      bytes = bytes.subarray(piece.length);
      read = readFrame;
      if (piece.kind !== 'keepAlive') yield piece;
    }
  }
}

/** One tracker's connection. A frame is acknowledged only after its commit, so the tracker sends again what we lose. */
export async function serveTracker(services: Services, socket: Socket): Promise<void> {
  const reply = (bytes: Buffer): Promise<unknown> => new Promise((sent) => socket.write(bytes, sent));
  const pieces = piecesFrom(socket.setTimeout(SILENCE_MS, () => socket.destroy()));
  const impatience = setTimeout(() => socket.destroy(), GREETING_MS);
  const { value: greeting } = await pieces.next().finally(() => clearTimeout(impatience));
  if (greeting?.kind !== 'imei') return;

  const { imei } = greeting;
  const owner = await services.allCompanies
    .selectFrom('gpsDevices')
    .select('companyId')
    .where('deviceId', '=', imei)
    .where('sourceId', 'is', null)
    .where('truckId', 'is not', null)
    .executeTakeFirst();
  await reply(Buffer.of(owner ? 1 : 0));
  if (!owner) return;

  const deliver = (reports: (Report | null)[]): ReturnType<typeof receive> =>
    receive(services, owner.companyId, {
      sender: { kind: 'tracker', imei },
      messages: reports.map((report) => report && { ...report, deviceId: imei }),
    });
  let askedAgain = false;
  try {
    for await (const piece of pieces) {
      if (piece.kind !== 'frame') continue;
      const reports = decoded(piece.frame);
      const { dropped } = await deliver(reports instanceof BadFrame ? [null] : reports);
      // It was removed while connected. It keeps its records for whoever links it next.
      if (dropped.unknownDevice) return;
      // Damage on the way is mended by one resend. Any other bad frame would come back for ever, so it is let go.
      askedAgain = reports instanceof BadChecksum && !askedAgain;
      await reply(acknowledgement(askedAgain ? 0 : claimedRecords(piece.frame)));
    }
  } catch (error) {
    // With the framing lost there is no finding the next frame, so the tracker must connect again.
    if (error instanceof BadFrame) await deliver([null]);
    throw error;
  }
}

function decoded(frame: Buffer): Report[] | BadFrame {
  try {
    return decodeFrame(frame);
  } catch (error) {
    if (error instanceof BadFrame) return error;
    throw error;
  }
}
