import { Picker } from '@react-native-picker/picker';
import { useDeferredValue, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/styles';
import { Button } from './Button';
import { ChoiceBox } from './form/Box';
import { Sheet } from './Sheet';

// Android and browsers open their own list from a picker that lies unseen over our box. TalkBack passes over a
// view with no opacity at all.
const UNSEEN = [StyleSheet.absoluteFill, { opacity: 0.001, width: '100%', height: '100%' }];

/** One of a few `options`, as `{value, label}`. `blank` names the choice of none, where that is allowed. */
export function Select({ label, value, onChange, options, blank, error }) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  // What cannot be seen need not hold up the screen's first frame.
  const isPastFirstFrame = useDeferredValue(true, false);
  const chosen = options.find((option) => option.value === value);
  const items = blank || !chosen ? [{ value: '', label: blank ?? 'Choose' }, ...options] : options;
  const box = { text: chosen?.label ?? blank, icon: 'chevron-down', error };
  const picker = (style) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => onChange(picked || null)}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <View>
        <ChoiceBox {...box} aria-hidden />
        {isPastFirstFrame && picker(UNSEEN)}
      </View>
    );
  }
  const close = () => setOpen(false);
  return (
    <>
      <ChoiceBox {...box} accessibilityLabel={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={close} footer={<Button kind="main" label="Done" onPress={close} />}>
          {picker()}
        </Sheet>
      )}
    </>
  );
}
