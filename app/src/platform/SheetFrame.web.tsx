import type { CSSProperties, ReactElement } from 'react';
import { Modal, ScrollView, View, type AccessibilityRole } from 'react-native';
import { RADIUS, SPACE, themed, useIsWide, WIDTH } from '../theme';
import type { SheetFrameProps } from './types';

const DIALOG = 'dialog' as AccessibilityRole;
const BEHIND: CSSProperties = { position: 'absolute', inset: 0 };

/** A bottom sheet, or a dialog on wide screens, without the weight of the gesture libraries. */
export default function SheetFrame({
  label,
  header,
  footer,
  children,
  onClose,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    // Under another dialog the library would take its `role` away.
    <Modal transparent accessibilityRole={DIALOG} aria-label={label} onRequestClose={onClose}>
      <View style={[styles.scrim, isWide && styles.centred]}>
        <div style={BEHIND} onClick={onClose} />
        <View style={[styles.sheet, isWide && styles.dialog]}>
          {isWide ? null : <View style={styles.handle} />}
          {header}
          <ScrollView tabIndex={0}>{children}</ScrollView>
          {footer}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '88%',
    paddingTop: SPACE.md,
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { width: WIDTH.dialog, borderWidth: 1, borderRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.border,
  },
}));
