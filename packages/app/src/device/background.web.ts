let lock: Promise<WakeLockSentinel | undefined> | undefined;

/** A browser gives no positions to a page that is out of sight, so the most that it can do is keep the screen on. */
export async function keepRunning(): Promise<void> {
  void stopRunning();
  // It is refused on a low battery, and positions still come while the screen is on.
  lock = navigator.wakeLock?.request().catch(() => undefined);
}

export async function stopRunning(): Promise<void> {
  await (await lock)?.release();
}
