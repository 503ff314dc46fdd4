import { Switch } from 'react-native-paper';
import { TARGET } from '../../theme/tokens';
import { IconButton } from '../Button';
import { Segments } from '../Chips';
import { Fault } from '../Fault';
import { Row, Stack } from '../Layout';
import { Select } from '../Select';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { DateBox, Input, NumberInput } from './Box';
import { useField } from './scope';

/** A label above an input, and its error or hint below. `onClear` adds a button that empties it. */
export const Labelled = ({ label, required, hint, error, grow, onClear, children }) => (
  <Stack gap="xs" grow={grow}>
    <Text size={14} bold>
      {label}
      {required && (
        <Text size={14} tone="danger">
          {' *'}
        </Text>
      )}
    </Text>
    <Row gap="xs" align="flex-start">
      <Stack grow>{children}</Stack>
      {onClear && (
        <IconButton icon="close" tone="muted" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
      )}
    </Row>
    {error ? (
      <Fault>{error}</Fault>
    ) : hint ? (
      <Text size={12} tone="muted">
        {hint}
      </Text>
    ) : null}
  </Stack>
);

/** Makes a form field of an input. The field takes `name`, `label`, `required`, `hint`, `grow` and `clearable`. */
const fieldOf = (renderInput) =>
  function Field({ name, label, required, hint, grow, clearable, ...props }) {
    const field = useField(name);
    const onClear = clearable && field.value ? () => field.onChange(null) : undefined;
    return (
      <Labelled
        label={label}
        required={required}
        hint={hint}
        grow={grow}
        onClear={onClear}
        error={field.error}
      >
        {renderInput(field, { ...props, label })}
      </Labelled>
    );
  };

export const TextField = fieldOf(({ ref, value, onChange, error }, { label, ...props }) => (
  <Input
    {...props}
    ref={ref}
    accessibilityLabel={label}
    value={value ?? ''}
    onChangeText={onChange}
    error={error}
  />
));

export const NumberField = fieldOf(({ ref, value, onChange, error }, { label, ...props }) => (
  <NumberInput
    ref={ref}
    accessibilityLabel={label}
    value={value}
    onChange={onChange}
    error={error}
    {...props}
  />
));

const picking = (Picker) =>
  fieldOf(({ value, onChange, error }, { onPick, ...props }) => {
    function pick(picked) {
      onChange(picked);
      onPick?.(picked);
    }
    return <Picker {...props} value={value} onChange={pick} error={error} />;
  });

/** Each of these calls `onPick` after a person's choice. */
export const DateField = picking(DateBox);
export const SelectField = picking(Select);
export const SegmentsField = picking(Segments);

export function SwitchField({ name, label, hint }) {
  const { value, onChange } = useField(name);
  return (
    <Tappable
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
    >
      <Row style={{ minHeight: TARGET }} pointerEvents="none">
        <Stack grow>
          <Text size={14} bold>
            {label}
          </Text>
          <Text size={12} tone="muted">
            {hint}
          </Text>
        </Stack>
        <Stack aria-hidden>
          <Switch value={Boolean(value)} />
        </Stack>
      </Row>
    </Tappable>
  );
}
