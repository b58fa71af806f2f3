import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import MomentFace from '../components/form/MomentFace';
import { RADIUS, usePalette } from '../theme';
import type { MomentInputProps } from './types';

/** The browser's input writes dates its own way, so it lies unseen over ours until keys are used. */
export default function MomentInput({
  mode,
  label,
  value,
  min,
  // Without a limit, the year takes six digits.
  max = mode === 'date' ? '9999-12-31' : undefined,
  onChange,
}: MomentInputProps): ReactElement {
  const { text, field, scheme } = usePalette();
  const [isTyping, setTyping] = useState(false);
  const keyHeld = useRef<string>(null);
  function release(event: KeyboardEvent): void {
    if (event.key === 'Escape' && keyHeld.current !== 'Escape') {
      // It was pressed in the picker, so it must not close the sheet too.
      event.stopPropagation();
    } else {
      setTyping(true);
    }
    keyHeld.current = null;
  }
  const look = {
    opacity: isTyping ? 1 : 0,
    borderRadius: RADIUS.field,
    background: field,
    color: text,
    colorScheme: scheme,
  };
  return (
    <View>
      <MomentFace mode={mode} value={value} />
      <input
        type={mode}
        aria-label={label}
        className="moment"
        style={look}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onClick={event => isTyping || event.currentTarget.showPicker()}
        onKeyDown={event => (keyHeld.current = event.key)}
        onKeyUp={release}
        onBlur={() => setTyping(false)}
      />
    </View>
  );
}
