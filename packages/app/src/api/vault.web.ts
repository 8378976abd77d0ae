const KEY = 'haulyard.session';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, secret);
}

export function watchSecret(onChange: () => void): void {
  window.addEventListener('storage', ({ key }) => key === KEY && onChange());
}

export async function readServer(): Promise<string> {
  return location.origin;
}

/** In a browser the server is always the one that served the page. */
export async function writeServer(_server: string): Promise<void> {}
