import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform, Pressable, Text } from 'react-native';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'd MMM yyyy', time: 'HH:mm' };

/** Picks a `YYYY-MM-DD` day or, in mode `time`, an `HH:MM` time. Neither has a time zone. */
export function DateInput({ value, onChange, mode = 'date', label, style, textStyle }) {
  const [open, setOpen] = useState(false);
  const moment = value ? parse(value, PATTERNS[mode], new Date()) : new Date();
  const emit = (picked) => onChange(format(picked, PATTERNS[mode]));

  function toggle() {
    // iOS shows the picker in place, and reports only a change from what it shows.
    if (Platform.OS === 'ios' && !value) emit(moment);
    setOpen(!open);
  }

  function pick(_event, picked) {
    if (Platform.OS === 'android') setOpen(false);
    emit(picked);
  }

  return (
    <>
      <Pressable accessibilityRole="button" accessibilityLabel={label} onPress={toggle} style={style}>
        <Text style={textStyle}>{value ? format(moment, SHOWN[mode]) : 'Choose'}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          value={moment}
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
