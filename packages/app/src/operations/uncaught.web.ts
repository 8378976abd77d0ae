export function watchUncaught(report: (error: unknown) => Promise<void>): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('error', ({ error }) => error && report(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => report(reason), { signal });
  return () => watching.abort();
}
