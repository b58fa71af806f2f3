import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { RADIUS, SPACE, themed } from '../../theme';
import { useSettled } from '../../utils/useSettled';
import BareInput from '../form/BareInput';
import Icon from './Icon';
import Row from './Row';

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
    <Row gap="none" style={styles.box}>
      <Icon name="search" tone="quiet" size={18} />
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
    </Row>
  );
}

const useStyles = themed(palette => ({
  box: { paddingLeft: SPACE.md, borderRadius: RADIUS.field, backgroundColor: palette.field },
  input: { flex: 1 },
}));
