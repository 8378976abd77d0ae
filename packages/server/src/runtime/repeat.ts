import type { Stop } from './feature';

/** Runs `task` again and again with a pause between. Stopping waits for the run in progress. */
export function repeat(
  pauseMs: number,
  task: () => Promise<unknown>,
  onError: (error: unknown) => void,
): Stop {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= task()
      .catch(onError)
      .finally(() => (running = undefined));
  }, pauseMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
