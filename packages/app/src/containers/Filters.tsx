import type { ReactNode } from 'react';
import { Divider, Row, useTheme } from '../ui';

/** A view's own controls, under the inventory's tabs. */
export function Filters({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Row wrap style={{ paddingHorizontal: useTheme().gutter, paddingVertical: 8 }}>
        {children}
      </Row>
      <Divider />
    </>
  );
}
