import { isUnsent } from '@haulyard/core/outbox/command';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useCurrentPath } from '../navigation/go';
import { useCommands } from '../outbox';
import { Button, useTheme } from '../ui';
import { useQueuedStops } from './commands';

/** Counts stops. It never reads 0 while a message, a shift or an inspection still waits. */
export function QueuedCount(): ReactNode {
  const { tones } = useTheme();
  const unsent = useCommands()?.some(isUnsent);
  const stops = useQueuedStops().size;
  if (useCurrentPath() === '/outbox' || unsent === undefined) return null;
  return (
    <Button
      kind="quiet"
      size="small"
      to="/outbox"
      icon={unsent ? CloudUpload : CloudCheck}
      title={unsent && stops === 0 ? 'Queued' : `${stops} queued`}
      style={unsent && { backgroundColor: tones.blue.fill }}
    />
  );
}
