import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDay } from '@school-hr/core/rules/format';
import Icon from '../components/common/Icon';
import Tappable from '../components/common/Tappable';
import Text from '../components/common/Text';
import { SPACE, usePalette } from '../theme';
import type { MomentInputProps } from './types';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system's picker: a dialog on Android, unfolding in place on iOS. */
export default function MomentInput({
  mode,
  label,
  value,
  min,
  max,
  onChange,
}: MomentInputProps): ReactElement {
  const { scheme } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const read = (text?: string): Date | undefined =>
    text ? parse(text, PATTERNS[mode], new Date()) : undefined;
  const shown = value && mode === 'date' ? formatDay(value) : value;
  const inPlace = mode === 'date' ? 'inline' : 'spinner';
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        style={styles.box}
        onPress={() => setOpen(!isOpen)}
      >
        <Text tone={value ? undefined : 'quiet'} grow>
          {shown || `Choose a ${mode}`}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="quiet" />
      </Tappable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? inPlace : 'default'}
          themeVariant={scheme}
          value={read(value) ?? new Date()}
          minimumDate={read(min)}
          maximumDate={read(max)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            setOpen(Platform.OS === 'ios' && mode === 'time');
            onChange(format(picked, PATTERNS[mode]));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', minHeight: 46, paddingHorizontal: SPACE.md },
});
