// A card of rows with a divider between each pair.
import { Children, Fragment } from 'react';
import { SPACING } from '../constants/theme';
import Card from './Card';
import Divider from './Divider';

export default function RowGroup({ children, ...cardProps }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <Card isPadded={false} {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={{ marginHorizontal: SPACING.md }} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
