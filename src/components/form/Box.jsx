// The one look of every input: a text box, a box that opens a choice, and a date.
import { TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import { swapMarks } from '../../../domain/writtenFigures';
import { USES_DECIMAL_COMMA } from '../../hooks/useCompany';
import { DateInput } from '../../platform/DateInput';
import { REGULAR } from '../../theme/fonts';
import { themedStyles } from '../../theme/styles';
import { RADIUS, SPACE, TARGET } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const HEIGHT = TARGET + SPACE.xs;

// Paper would animate a floating label, which these boxes lack, after every keystroke.
const STILL = { animation: { scale: 0 } };

export function Input({ icon, suffix, error, style, ...props }) {
  const styles = useStyles();
  // Paper's own icon is a whole button, and its affix hides while the box is empty, when the unit is needed most.
  const adorned = (input) => (
    <Row gap={null}>
      {icon && <Icon name={icon} style={styles.icon} />}
      <NativeInput
        {...input}
        style={[input.style, styles.adorned, icon && styles.afterIcon, suffix && styles.beforeSuffix]}
      />
      {suffix ? (
        <Text tone="muted" numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
    </Row>
  );
  return (
    <TextInput
      mode="outlined"
      theme={STILL}
      render={icon || suffix ? adorned : undefined}
      {...props}
      error={Boolean(error)}
      style={[styles.input, !props.multiline && { height: HEIGHT }, style]}
      outlineStyle={styles.outline}
    />
  );
}

// Figures are held with a decimal point, whichever mark this phone shows and types.
const localMarks = (text) => (USES_DECIMAL_COMMA ? swapMarks(text) : text);

export const NumberInput = ({ value, onChange, whole, ...props }) => (
  <Input
    inputMode={whole ? 'numeric' : 'decimal'}
    selectTextOnFocus
    {...props}
    value={localMarks(String(value ?? ''))}
    onChangeText={(text) => onChange(localMarks(text))}
  />
);

export function ChoiceBox({ text, placeholder = 'Choose', icon, error, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      accessibilityValue={{ text }}
      style={[styles.box, styles.row, error && styles.wrong]}
    >
      <Text grow tone={text ? 'text' : 'muted'} numberOfLines={2}>
        {text || placeholder}
      </Text>
      <Icon name={icon} />
    </Tappable>
  );
}

export function DateBox({ error, ...props }) {
  const styles = useStyles();
  return <DateInput {...props} style={[styles.box, error && styles.wrong]} textStyle={styles.text} />;
}

const useStyles = themedStyles((colors) => ({
  input: { backgroundColor: colors.card, fontSize: 16 },
  adorned: { flex: 1, minWidth: 0 },
  icon: { paddingLeft: SPACE.l },
  afterIcon: { paddingLeft: SPACE.m },
  beforeSuffix: { paddingRight: SPACE.xs },
  suffix: { maxWidth: '55%', paddingRight: SPACE.m },
  outline: { borderRadius: RADIUS.field },
  box: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
  text: { ...REGULAR, fontSize: 16, color: colors.text },
}));
