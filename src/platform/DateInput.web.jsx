import { StyleSheet, useColorScheme, View } from 'react-native';

const BARE = { border: 0, background: 'none', outline: 'none', minWidth: 0, minHeight: 44, padding: 0 };

export function DateInput({ value, onChange, mode = 'date', label, style, textStyle }) {
  const colorScheme = useColorScheme();
  return (
    <View style={style}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...BARE, ...StyleSheet.flatten(textStyle), colorScheme }}
      />
    </View>
  );
}
