import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Rows of `[label, value, onPress?]`. A row with no value is left out. */
export const Facts = ({ facts, size = 14 }) => (
  <Stack gap="xs">
    {facts
      .filter((fact) => fact?.[1])
      .map(([label, value, onPress], index) => (
        <Tappable key={index} onPress={onPress} style={styles.row}>
          <Text size={size} tone="muted" style={styles.label}>
            {label}
          </Text>
          <Text
            size={size}
            grow
            bold={Boolean(onPress)}
            tone={onPress ? 'action' : 'text'}
            style={styles.value}
          >
            {value}
          </Text>
          {onPress && <Icon name="chevron-right" tone="action" />}
        </Tappable>
      ))}
  </Stack>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { maxWidth: '60%' },
  value: { textAlign: 'right' },
});
