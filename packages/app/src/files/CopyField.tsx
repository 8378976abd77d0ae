import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/layout';
import { copyText } from './transfers';

/** A link, code or key to be taken elsewhere. */
export function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row align="flex-end">
      <Stack grow>
        <TextField
          label={label}
          kind="code"
          value={value}
          onChange={() => {}}
          input={{ readOnly: true, selectTextOnFocus: true }}
        />
      </Stack>
      <Button
        icon={Copy}
        title="Copy"
        aria-label={`Copy ${label.toLowerCase()}`}
        onPress={() => void copyText(value)}
      />
    </Row>
  );
}
