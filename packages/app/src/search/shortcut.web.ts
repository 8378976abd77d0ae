/** Ctrl-K or ⌘K anywhere, and "/" outside a field. Gives the way to stop listening. */
export function onSearchKey(open: () => void): () => void {
  const listen = (event: KeyboardEvent): void => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    const wanted = event.ctrlKey || event.metaKey ? event.key === 'k' : event.key === '/' && !typing;
    if (!wanted || document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    open();
  };
  window.addEventListener('keydown', listen, true);
  return () => window.removeEventListener('keydown', listen, true);
}
