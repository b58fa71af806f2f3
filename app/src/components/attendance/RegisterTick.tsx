import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

interface Props {
  name: string;
  checked: boolean;
  disabled: boolean;
  onPress(): void;
}

export default function RegisterTick({ name, checked, disabled, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={`Select ${name}`}
      aria-checked={checked}
      disabled={disabled}
      style={[styles.tick, disabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        tone={checked ? 'blue' : 'quiet'}
        size={22}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ tick: { alignItems: 'center' }, disabled: { opacity: 0.3 } });
