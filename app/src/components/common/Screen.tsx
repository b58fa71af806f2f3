import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themed, WIDTH } from '../../theme';
import Header from './Header';
import Stack from './Stack';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  title: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** For a child that scrolls by itself, such as a `PagedList`. */
  fixed?: boolean;
  /** Uses a wide screen's whole width, for tables and charts, instead of a column for reading. */
  broad?: boolean;
  /** Stays in view at the bottom. */
  footer?: ReactNode;
  /** Details of the selected row, to the right of a table. */
  pane?: ReactNode;
}

export default function Screen({
  title,
  actions,
  fixed,
  broad,
  footer,
  pane,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const clearance = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const column = [styles.column, broad && styles.broad];
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View role="main" style={[styles.page, clearance]}>
      <Header title={title} actions={actions} isTab={isTab} />
      <KeyboardAvoidingView behavior="padding" style={styles.split}>
        <View style={styles.fill}>
          {fixed ? (
            <View style={[styles.fill, column]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              <Stack gap="lg" style={[column, styles.padded]}>
                {children}
              </Stack>
            </ScrollView>
          )}
          {footer ? (
            <View style={styles.footer}>
              <Stack style={[column, styles.padded]}>{footer}</Stack>
            </View>
          ) : null}
        </View>
        {pane ? (
          <ScrollView tabIndex={0} style={styles.pane}>
            <Stack gap="lg" style={styles.padded}>
              {pane}
            </Stack>
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: WIDTH.column },
  broad: { maxWidth: WIDTH.page },
  padded: { padding: SPACE.lg },
  footer: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  pane: { flexGrow: 0, width: WIDTH.pane, borderLeftWidth: 1, borderColor: palette.border },
}));
