import type { Stop } from './feature';

/** Collects what must be stopped, to stop it in reverse. */
export interface Teardown {
  add(stop: Stop): void;
  /** Adds what has a `stop` of its own, and gives it back. */
  keep<Running extends { stop(): Promise<unknown> }>(running: Running): Running;
  run: Stop;
}

export function createTeardown(): Teardown {
  const stops: Stop[] = [];
  return {
    add: (stop) => void stops.unshift(stop),
    keep(running) {
      stops.unshift(async () => void (await running.stop()));
      return running;
    },
    async run() {
      const failures: unknown[] = [];
      for (const stop of stops.splice(0)) await stop().catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
    },
  };
}
