import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import Button from '../components/common/Button';
import Sheet from '../components/common/Sheet';
import Stack from '../components/common/Stack';
import Tappable from '../components/common/Tappable';
import MomentFace, { showMoment } from '../components/form/MomentFace';
import { usePalette } from '../theme';
import type { MomentInputProps } from './types';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function within(moment: string, min?: string, max?: string): string {
  if (min && moment < min) {
    return min;
  }
  return max && moment > max ? max : moment;
}

/** The system's picker: a dialog on Android, and on iOS in a sheet, as a field may be too narrow. */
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
  const read = (text: string): Date => parse(text, PATTERNS[mode], new Date());
  const offered = within(value || format(new Date(), PATTERNS[mode]), min, max);
  const picker = {
    mode,
    value: read(offered),
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
    onValueChange(_event: unknown, picked: Date): void {
      onChange(format(picked, PATTERNS[mode]));
    },
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // The component would reset its dialog each time the form is drawn again.
      DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    } else {
      setOpen(true);
    }
  }
  // iOS reports no change for the moment that it opened on, which is usually today.
  function accept(): void {
    onChange(offered);
    setOpen(false);
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={showMoment({ mode, value })} onPress={open}>
        <MomentFace mode={mode} value={value} />
      </Tappable>
      {isOpen && (
        <Sheet
          title={label}
          footer={<Button label="Done" onPress={accept} />}
          draggable={false}
          onClose={() => setOpen(false)}
        >
          <Stack align="center">
            <DateTimePicker
              {...picker}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant={scheme}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
