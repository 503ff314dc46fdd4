import { ScrollView } from 'react-native';
import { themedStyles } from '../theme/styles';
import { RADIUS, SPACE } from '../theme/tokens';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

function Options({ options, value, onChange, style }) {
  const styles = useStyles();
  return options.map((option) => {
    const checked = option.value === value;
    return (
      <Tappable
        key={option.label}
        accessibilityRole="radio"
        aria-checked={checked}
        onPress={() => onChange(option.value)}
        style={[styles.option, styles[style], checked && styles.checked]}
      >
        <Text size={14} bold center tone={checked ? 'onAction' : 'muted'}>
          {option.label}
        </Text>
      </Tappable>
    );
  });
}

/** A scrolling row of filters, one of them chosen. `options` are `{value, label}`. */
export const Chips = (props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={{ flexGrow: 0 }}
  >
    <Row accessibilityRole="radiogroup">
      <Options {...props} style="chip" />
    </Row>
  </ScrollView>
);

/** Two or three choices that share the width. */
export const Segments = (props) => (
  <Row gap="xs" accessibilityRole="radiogroup">
    <Options {...props} style="segment" />
  </Row>
);

const useStyles = themedStyles((colors) => ({
  option: {
    justifyContent: 'center',
    backgroundColor: colors.mutedTint,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chip: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.l },
  segment: { flex: 1, borderRadius: RADIUS.field, paddingHorizontal: SPACE.s },
  checked: { backgroundColor: colors.action, borderColor: colors.action },
}));
