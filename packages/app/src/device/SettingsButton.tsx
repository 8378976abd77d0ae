import type { ReactNode } from 'react';
import { Button, type ButtonProps, confirm, toastError } from '../ui';
import type { Ability } from './abilities';
import { askFor, usePermission } from './permissions';
import { openSystemSettings } from './system-permissions';

/** Opens the phone's settings. In a browser it says where they are. */
export function SettingsButton({ ability, ...button }: { ability: Ability } & ButtonProps): ReactNode {
  const permission = usePermission(ability);
  async function explain(): Promise<void> {
    const message =
      permission === 'unavailable'
        ? `This browser offers no ${ability} here. Open Haulyard at its https address, and on an iPhone add it to the home screen.`
        : `Tap the icon beside this page's address, open the site's settings, and allow ${ability}. If Haulyard is on your home screen, use the phone's Settings.`;
    if (await confirm({ title: `Allow ${ability}`, message, action: 'Check again', cancel: 'Not now' }))
      await askFor(ability);
  }
  const open = (): void => void (openSystemSettings?.(ability) ?? explain()).catch(toastError);
  return <Button title="Settings" onPress={open} {...button} />;
}
