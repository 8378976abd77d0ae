/** A phone has no keyboard shortcuts. */
export function onSearchKey(_open: () => void): () => void {
  return () => {};
}
