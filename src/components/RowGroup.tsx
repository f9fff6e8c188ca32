import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="rows">
      {Children.map(children, (child, index) =>
        child === null ? null : (
          <>
            {index > 0 && <Divider />}
            {child}
          </>
        ),
      )}
    </Card>
  );
}
