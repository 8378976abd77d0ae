import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { asText, Text } from './Text';

/** Labels beside their values, as `{ Customer: name }`. An empty value leaves its row out. */
export function Details({ items }: { items: Record<string, ReactNode> }): ReactNode {
  return (
    <Stack gap={8}>
      {Object.entries(items)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <Row key={label} gap={12} align="flex-start">
            <Text muted style={{ width: 120, flexShrink: 0 }}>
              {label}
            </Text>
            <Stack gap={4} grow>
              {asText(value, { selectable: true })}
            </Stack>
          </Row>
        ))}
    </Stack>
  );
}
