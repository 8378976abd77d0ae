import type { IssuedCode } from '@haulyard/core/accounts/users-api';
import type { ReactNode } from 'react';
import { useFormat } from '../api';
import { CopyField } from '../files';
import { Banner, Button, Dialog, QrCode, Stack, Text } from '../ui';

export interface CodeDialogProps {
  kind: 'invite' | 'reset';
  name: string;
  issued: IssuedCode;
  onClose: () => void;
}

/** The one showing of an invite or a reset link. */
export function CodeDialog({ kind, name, issued, onClose }: CodeDialogProps): ReactNode {
  const format = useFormat();
  const what = kind === 'invite' ? 'Invite' : 'Reset';
  return (
    <Dialog
      title={kind === 'invite' ? `Invite for ${name}` : `Reset link for ${name}`}
      onClose={onClose}
      footer={<Button kind="main" title="Done" onPress={onClose} />}
    >
      {issued.mailed && <Banner tone="green">{`It is also on its way to ${name} by mail.`}</Banner>}
      {/^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/.test(issued.link) && (
        <Banner tone="amber">
          This link opens only on this computer. For phones to reach it, whoever runs the server sets HOST and
          PUBLIC_URL.
        </Banner>
      )}
      <Stack align="center" gap={8}>
        <QrCode value={issued.link} label="QR code to scan with a phone" />
        <Text muted align="center">
          Have them scan this, or send them the link. It works once, until {format.dateTime(issued.expiresAt)}
          , and isn't shown again.
        </Text>
      </Stack>
      <CopyField label={`${what} link`} value={issued.link} />
      {kind === 'invite' && <CopyField label="Invite code" value={issued.code} />}
    </Dialog>
  );
}
