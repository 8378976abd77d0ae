import type { ReactNode } from 'react';
import { useFormat } from '../api';
import { Stack, Text } from '../ui';

/** The end of a two-line row: an amount, over a badge or a note. */
export function Figure({ amount, children }: { amount: number; children?: ReactNode }): ReactNode {
  return (
    <Stack gap={2} align="flex-end">
      <Text weight="medium">{useFormat().money(amount)}</Text>
      {children}
    </Stack>
  );
}
