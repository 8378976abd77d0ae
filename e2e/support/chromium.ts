import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { installPackage } from '../../packages/server/src/cli/install-package';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return process.env.CHROMIUM ?? [...onPath, ...MAC_APPS].find((path) => existsSync(path));
}

/** Launches the machine's own Chromium, offering to install it where there is none. */
export async function chromiumOptions(): Promise<LaunchOptions> {
  if (!findChromium())
    await installPackage('Chromium', { apt: 'chromium', brew: ['--cask', 'google-chrome'] });
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium is not installed. Install it, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-quic'] };
}
