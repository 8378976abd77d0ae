import type { Alert } from '@haulyard/core/alerts/api';
import { useLive } from '../api';
import { go } from '../navigation';
import { currentPath } from '../navigation/go';
import { toast } from '../ui';

/** Tells the office of each new alert, on whatever screen they are. */
export function Announcer(): null {
  useLive<Alert>('alerts', ({ title }) => {
    if (currentPath.get() !== '/alerts')
      toast(title, { action: { label: 'See alerts', onPress: () => go('/alerts') } });
  });
  return null;
}
