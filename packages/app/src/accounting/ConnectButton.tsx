import { accountingApi } from '@haulyard/core/accounting/api';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAction, useMe } from '../api';
import { openHosted } from '../files';
import { Button, type ButtonProps } from '../ui';

/** Opens Intuit's sign-in. Only an admin sees it. */
export function ConnectButton(button: ButtonProps): ReactNode {
  const connect = useAction(accountingApi.connect, { onDone: ({ url }) => void openHosted(url) });
  if (useMe().user.role !== 'admin') return null;
  return (
    <Button
      {...button}
      loading={connect.pending}
      onPress={() => void connect.run({ inApp: Platform.OS !== 'web' })}
    />
  );
}
