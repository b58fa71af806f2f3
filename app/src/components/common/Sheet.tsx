import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SheetFrame from '../../platform/SheetFrame';
import { OnScreenContext } from '../../services/queries';
import { SPACE, themed } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

interface Props {
  title: string;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  draggable?: boolean;
  onClose(): void;
}

/** Open for as long as it is rendered and its screen is in front. */
export default function Sheet({
  title,
  footer,
  draggable = true,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!useContext(OnScreenContext)) {
    return null;
  }
  return (
    <SheetFrame
      label={title}
      draggable={draggable}
      onClose={onClose}
      header={
        <Row style={styles.header}>
          <Text kind="sheetTitle" role="heading" aria-level={2} numberOfLines={2} grow>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
      }
      footer={
        <View style={{ paddingBottom: bottom }}>
          {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
        </View>
      }
    >
      <Stack gap="lg" style={styles.body}>
        {children}
      </Stack>
    </SheetFrame>
  );
}

const useStyles = themed(palette => ({
  header: { paddingLeft: SPACE.xl, paddingRight: SPACE.lg, paddingVertical: SPACE.xs },
  body: { padding: SPACE.xl, paddingTop: SPACE.sm },
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
