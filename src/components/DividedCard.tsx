import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A flush card with a divider between its rows. */
export function DividedCard({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
