import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './Text';
import type { Tone } from './theme';

export interface StatProps {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

export function Stat({ label, value, note, tone }: StatProps): ReactNode {
  return (
    <Stack gap={2} role="group" aria-label={label}>
      <Text variant="caption" weight="medium" muted>
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" muted>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
