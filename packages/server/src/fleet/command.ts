import { filterReport } from '@haulyard/core/fleet/filter';
import { shownFix } from '@haulyard/core/fleet/fix';
import { OperatorError } from '../runtime/operator-error';
import { DECODERS, USUAL_PORTS } from '../sensors/decoders';
import { BadFrame, decodeCapture } from './protocols/teltonika';

const LAST_DATE = Date.parse('9999-12-31');

function bytesIn(hex: string): Buffer {
  const digits = hex.replace(/\b0x|[\s:-]/gi, '');
  if (!/^[\da-f]+$/i.test(digits) || digits.length % 2 === 1)
    throw new OperatorError('Give the frame in hexadecimal, two digits to a byte, such as 01755C.');
  return Buffer.from(digits, 'hex');
}

function trackerFrame(bytes: Buffer): object {
  try {
    const reports = decodeCapture(bytes);
    // Each is judged as of its own time, since a capture may be of any age.
    const fixes = reports.map((report) => filterReport(report, Math.min(report.at, LAST_DATE)));
    return { records: reports.length, pings: fixes.filter((fix) => typeof fix !== 'string').map(shownFix) };
  } catch (error) {
    throw error instanceof BadFrame ? new OperatorError(`${error.message}.`) : error;
  }
}

function sensorFrame(make: keyof typeof DECODERS, bytes: Buffer, port = String(USUAL_PORTS[make])): object {
  if (!/^\d+$/.test(port) || Number(port) > 255)
    throw new OperatorError('--port must be a number up to 255.');
  const measured = DECODERS[make](bytes, Number(port));
  if (!measured) throw new OperatorError(`A ${make} sensor sends no such frame on port ${port}.`);
  if (measured.tilted) console.error('The sensor is tilted, so this distance would not count as a reading.');
  return { distanceMm: measured.distanceMm ?? null, batteryPct: measured.batteryPct ?? null };
}

export function printDecoded(device: string, hex: string[], { port }: { port?: string }): void {
  if (device !== 'teltonika' && !Object.hasOwn(DECODERS, device))
    throw new OperatorError(
      `There is no decoder named ${device}. Use teltonika, ${Object.keys(DECODERS).join(', ')}.`,
    );
  const bytes = bytesIn(hex.join(' '));
  const decoded =
    device === 'teltonika' ? trackerFrame(bytes) : sensorFrame(device as keyof typeof DECODERS, bytes, port);
  console.log(JSON.stringify(decoded));
}
