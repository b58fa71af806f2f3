import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { go } from '../../navigation/go';
import { store } from '../../store';
import { useProfile } from '../../store/profile';
import { preferred } from '../../store/slices/preferences';
import { RADIUS, SPACE, themed, usePalette } from '../../theme';
import Avatar from '../common/Avatar';
import MenuRow from '../common/MenuRow';
import Tappable from '../common/Tappable';
import { confirmSignOut } from './confirmSignOut';
import Identity from './Identity';

export default function AccountMenu(): ReactElement {
  const styles = useStyles();
  const { name, role } = useProfile();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const otherTheme = usePalette().scheme === 'dark' ? 'light' : 'dark';
  const close = (): void => setOpen(false);
  function open(screen: 'More' | 'Security'): void {
    close();
    go(screen);
  }
  return (
    <>
      <Tappable aria-label="Account menu" style={styles.button} onPress={() => setOpen(true)}>
        <Avatar name={name} size={36} />
      </Tappable>
      {isOpen && (
        <Modal transparent statusBarTranslucent aria-label="Account" onRequestClose={close}>
          <View style={[styles.scrim, { paddingTop: top + 56 }]}>
            <Pressable
              role="button"
              aria-label="Close"
              style={StyleSheet.absoluteFill}
              onPress={close}
            />
            <View style={styles.menu}>
              <View style={styles.who}>
                <Identity name={name} role={role} size={44} />
              </View>
              <MenuRow
                icon="person-outline"
                label="Profile and settings"
                onPress={() => open('More')}
              />
              <MenuRow
                icon="key-outline"
                label="Passkeys and devices"
                onPress={() => open('Security')}
              />
              <MenuRow
                icon="contrast-outline"
                label={`Use the ${otherTheme} theme`}
                onPress={() => store.dispatch(preferred({ theme: otherTheme }))}
              />
              <MenuRow
                icon="log-out-outline"
                label="Sign out"
                tone="red"
                onPress={confirmSignOut}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = themed(palette => ({
  button: { alignItems: 'center' },
  scrim: {
    flex: 1,
    alignItems: 'flex-end',
    paddingRight: SPACE.lg,
    backgroundColor: palette.scrim,
  },
  menu: {
    width: 260,
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  who: { padding: SPACE.sm },
}));
