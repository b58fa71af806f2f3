import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Equal columns that wrap once each would be narrower than `least`. */
export default function Columns({
  least = 140,
  children,
}: PropsWithChildren<{ least?: number }>): ReactElement {
  return (
    <Row wrap align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { flexBasis: least }]}>
            {child}
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
