import {Children, Fragment, isValidElement, type ReactNode} from 'react';

import {Card} from './Card';
import {Divider} from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows, with a divider between each two. */
export const RowGroup = ({children}: RowGroupProps) => (
  <Card hasPadding={false}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);
