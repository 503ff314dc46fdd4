import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Rows of `[label, value, onPress?]`. A row with no value is left out. */
export const Facts = ({ facts, size = 14 }) => (
  <Stack gap="xs">
    {facts
      .filter((fact) => fact?.[1])
      .map(([label, value, onPress], index) => (
        <Tappable key={index} onPress={onPress} style={{ justifyContent: 'center' }}>
          <Row>
            <Text size={size} tone="muted" style={{ maxWidth: '60%' }}>
              {label}
            </Text>
            <Text
              size={size}
              grow
              bold={Boolean(onPress)}
              tone={onPress ? 'action' : 'text'}
              style={{ textAlign: 'right' }}
            >
              {value}
            </Text>
            {onPress && <Icon name="chevron-right" tone="action" />}
          </Row>
        </Tappable>
      ))}
  </Stack>
);
