import { setTimeout } from 'node:timers/promises';

/** Runs `check` until it stops throwing. */
export async function eventually<Result>(check: () => Result | Promise<Result>, limitMs = 30_000) {
  for (const end = Date.now() + limitMs; ; await setTimeout(25)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}
