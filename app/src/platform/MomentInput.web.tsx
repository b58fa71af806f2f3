import type { CSSProperties, ReactElement } from 'react';
import { RADIUS, SPACE, usePalette } from '../theme';
import type { MomentInputProps } from './types';

const BARE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 46,
  padding: `0 ${SPACE.md}px`,
  border: 0,
  borderRadius: RADIUS.field,
  background: 'none',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export default function MomentInput({
  mode,
  label,
  onChange,
  ...limits
}: MomentInputProps): ReactElement {
  const { text, scheme } = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      style={{ ...BARE, color: text, colorScheme: scheme }}
      onChange={event => onChange(event.target.value)}
      {...limits}
    />
  );
}
