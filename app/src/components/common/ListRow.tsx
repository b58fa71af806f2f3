import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../theme';
import Icon from './Icon';
import Stack from './Stack';
import Tappable from './Tappable';
import Text from './Text';

export interface ListRowProps {
  title: string;
  /** Parts that are present are joined by dots. */
  details?: readonly (string | null | undefined | false)[];
  leading?: ReactNode;
  /** By default a chevron, if the row can be pressed. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?(): void;
}

export default function ListRow({
  title,
  details = [],
  leading,
  trailing,
  checked,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const caption = details.filter(Boolean).join(' · ');
  const content = (
    <>
      {leading}
      <Stack gap="none" grow>
        <Text kind="row" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text kind="caption" tone="quiet" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="quiet" size={16} />)}
    </>
  );
  return onPress ? (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.row,
    backgroundColor: palette.card,
  },
}));
