import { Children, Fragment } from 'react';
import Card from '../Card/Card';
import Divider from '../Divider/Divider';

export default function RowGroup({ children }) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
