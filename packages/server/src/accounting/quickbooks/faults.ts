import type { Fix } from '@haulyard/core/accounting/api';
import { ApiError } from '@haulyard/core/contract/errors';

/** No verdict came, so the same request may be sent again. */
export class NoAnswer extends ApiError {
  constructor(readonly isThrottled = false) {
    const message = isThrottled ? 'QuickBooks asked Haulyard to slow down.' : "QuickBooks isn't answering.";
    // Not 503, which the app takes to mean that this server is down.
    super(424, { code: 'accountingUnavailable', message });
  }
}

export class Disconnected extends ApiError {
  constructor() {
    super(409, {
      code: 'accountingDisconnected',
      message: "QuickBooks isn't connected. An admin can connect it under Integrations.",
    });
  }
}

/** Trying again is no use until a person has acted. The message tells a bookkeeper how. */
export class NeedsPerson extends ApiError {
  constructor(
    message: string,
    readonly fix: Fix = 'retry',
  ) {
    super(409, { code: 'accountingRefused', message });
  }
}

export const CODES = { missing: '610', stale: '5010', nameTaken: '6240', numberTaken: '6140' };

const GONE =
  'A customer, item or account that this uses was deleted or made inactive in QuickBooks. Make it active again, or choose another in the set-up.';

const EXPLAINED: Record<string, [message: string, fix: Fix]> = {
  [CODES.missing]: [GONE, 'setUp'],
  2500: [GONE, 'setUp'],
  [CODES.stale]: ['Someone is editing this in QuickBooks. Retry once they have saved it.', 'retry'],
  6100: ["QuickBooks doesn't accept the tax code. Choose another in the set-up.", 'setUp'],
  6190: ['Your QuickBooks subscription has lapsed. Renew it, then retry.', 'retry'],
  6210: [
    'Its date is in a period that is closed in QuickBooks. Move the closing date and retry, or make the change there yourself.',
    'byHand',
  ],
  6540: [
    'This payment is part of a bank deposit in QuickBooks. Take it out of the deposit and retry, or record the change there yourself.',
    'byHand',
  ],
};

/** QuickBooks' refusal. */
export class Fault extends NeedsPerson {
  constructor(
    override readonly code: string,
    detail: string,
  ) {
    const [message, fix] = EXPLAINED[code] ?? [
      `QuickBooks refused it: “${detail.slice(0, 400)}” Put that right there, then retry.`,
    ];
    super(message, fix);
  }
}

export function isFault(error: unknown, code: string): boolean {
  return error instanceof Fault && error.code === code;
}
