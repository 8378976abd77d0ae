import type { ReactNode } from 'react';
import { Row, useTheme } from '../ui';

/** A band of filters or figures above a table that fills the page. */
export function Strip({
  gap,
  padding = 8,
  children,
}: {
  gap?: number;
  padding?: number;
  children: ReactNode;
}): ReactNode {
  const { gutter, colors } = useTheme();
  return (
    <Row
      wrap
      gap={gap}
      style={{
        paddingHorizontal: gutter,
        paddingVertical: padding,
        rowGap: 8,
        borderBottomWidth: 1,
        borderColor: colors.line,
      }}
    >
      {children}
    </Row>
  );
}
