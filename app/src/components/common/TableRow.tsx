import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themed } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

export interface Column<Item> {
  title: string;
  /** Its share of the width; by default 1. */
  flex?: number;
  align?: 'right';
  cell(item: Item): ReactNode;
}

interface Props<Item> {
  columns: readonly Column<Item>[];
  /** Without one, the row holds the titles. */
  item?: Item;
  selected?: boolean;
  onPress?(): void;
}

export default function TableRow<Item>({
  columns,
  item,
  selected,
  onPress,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const cells = columns.map(({ title, flex = 1, align, cell }) => {
    const content =
      item === undefined ? (
        <Text kind="section" tone="quiet" align={align}>
          {title}
        </Text>
      ) : (
        cell(item)
      );
    const isPlain = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={title} style={[styles.cell, { flex }, align && styles.right]}>
        {isPlain ? (
          <Text align={align} numberOfLines={2}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  const style = [styles.row, selected && styles.selected];
  return onPress ? (
    <Tappable style={style} onPress={onPress}>
      {cells}
    </Tappable>
  ) : (
    <View style={style}>{cells}</View>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.blue.tint },
  cell: { flexDirection: 'row', alignItems: 'center' },
  right: { justifyContent: 'flex-end' },
}));
