import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';

export interface SectionProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, actions, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Row>
        <Stack gap={2} grow>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {description ? <Text muted>{description}</Text> : null}
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}
