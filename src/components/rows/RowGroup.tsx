import {
  Children,
  Fragment,
  type ReactElement,
  type ReactNode,
  isValidElement,
} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';

type RowGroupProps = {children: ReactNode};

/** Separates its rows with hairlines. */
export function RowGroup({children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
