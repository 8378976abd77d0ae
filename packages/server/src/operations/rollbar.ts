import { randomUUID } from 'node:crypto';
import type { Fault } from '@haulyard/core/operations/fault';
import { z } from 'zod';
import { readVariables, type Variables } from '../runtime/config';
import type { Stop } from '../runtime/feature';
import { VERSION } from '../version';

const TIMEOUT_MS = 3000;
const MAX_IN_FLIGHT = 10;

const Settings = z.object({
  ROLLBAR_TOKEN: z.string().optional(),
  ROLLBAR_ENVIRONMENT: z.string().max(255).default('production'),
  ROLLBAR_ENDPOINT: z.url().default('https://api.rollbar.com/api/1/item/'),
});

export interface Circumstances {
  platform?: string;
  route?: string;
  job?: string;
  companyId?: string;
  role?: string;
}

export interface Rollbar {
  report(fault: Fault, circumstances: Circumstances): void;
  flush: Stop;
}

/** Posts to Rollbar's API. Its SDK adds fields after any filter of ours, and sends everything if the filter throws. */
export function openRollbar(variables: Variables, onRefused: (error: unknown) => void): Rollbar {
  const {
    ROLLBAR_TOKEN: token,
    ROLLBAR_ENVIRONMENT: environment,
    ROLLBAR_ENDPOINT: url,
  } = readVariables(Settings, variables);
  const inFlight = new Set<Promise<void>>();
  return {
    flush: async () => void (await Promise.all(inFlight)),
    report(fault, { platform = 'server', route, job, companyId, role }) {
      if (!token || inFlight.size >= MAX_IN_FLIGHT) return;
      const data = {
        environment,
        level: 'error',
        uuid: randomUUID(),
        code_version: VERSION,
        custom: { platform, route, job, companyId, role },
        body: {
          trace: {
            frames: fault.frames.toReversed(),
            exception: { class: fault.class, message: fault.code },
          },
        },
      };
      const sending = fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-rollbar-access-token': token },
        body: JSON.stringify({ data }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
        .then(async (response) => {
          const { err, message } = (await response.json()) as { err: number; message?: string };
          if (err) throw new Error(message);
        })
        .catch(onRefused)
        .finally(() => inFlight.delete(sending));
      inFlight.add(sending);
    },
  };
}
