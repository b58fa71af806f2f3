import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../theme';
import { useSettled } from '../../utils/useSettled';
import BareInput from '../form/BareInput';
import Icon from './Icon';

const ICON_SIZE = 18;

interface Props {
  label: string;
  initial?: string;
  /** Called once typing pauses; with undefined for an empty box. */
  onSearch(query: string | undefined): void;
}

export default function SearchBox({ label, initial = '', onSearch }: Props): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  const query = useSettled(typed?.trim());
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    if (query !== undefined) {
      search(query || undefined);
    }
  }, [query]);
  return (
    <View style={styles.box}>
      <View style={styles.icon}>
        <Icon name="search" tone="quiet" size={ICON_SIZE} />
      </View>
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        inputMode="search"
        autoCorrect={false}
        maxLength={120}
        style={styles.input}
        value={typed ?? initial}
        onChangeText={setTyped}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  box: { justifyContent: 'center', borderRadius: RADIUS.field, backgroundColor: palette.field },
  // The input fills the box, so that its focus ring and its target take in the icon.
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  input: { paddingLeft: ICON_SIZE + 2 * SPACE.md },
}));
