import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'd MMM yyyy', time: 'HH:mm' };

/** The iPhone's wheels need the whole width, which a field does not always have. */
function WheelSheet({ label, mode, initial, onPick, onClose }) {
  const [moment, setMoment] = useState(initial);
  function finish() {
    onClose();
    onPick(moment);
  }
  return (
    <Sheet title={label} onClose={onClose} footer={<Button kind="main" label="Done" onPress={finish} />}>
      <DateTimePicker
        value={moment}
        mode={mode}
        display="spinner"
        onValueChange={(_event, picked) => setMoment(picked)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Picks a `YYYY-MM-DD` day or, in mode `time`, an `HH:MM` time. Neither has a time zone. */
export function DateInput({ value, onChange, mode = 'date', label, style, textStyle }) {
  const [open, setOpen] = useState(false);
  const moment = value ? parse(value, PATTERNS[mode], new Date()) : new Date();
  const text = value ? format(moment, SHOWN[mode]) : 'Choose';
  const pick = (picked) => onChange(format(picked, PATTERNS[mode]));

  function ask() {
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      value: moment,
      mode,
      is24Hour: true,
      onValueChange: (_event, picked) => pick(picked),
    });
  }

  return (
    <>
      <Tappable accessibilityLabel={label} accessibilityValue={{ text }} onPress={ask} style={style}>
        <Text style={textStyle}>{text}</Text>
      </Tappable>
      {open && (
        <WheelSheet label={label} mode={mode} initial={moment} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
