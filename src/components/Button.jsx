import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { likeAKey } from '../platform/keyboard';
import { useOnline } from '../stores/connection';
import { useColors } from '../theme/styles';
import { MOST_TEXT_SCALE, RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICON_SIZE = 18;

function Face({ label, icon, busy, tone }) {
  const color = useColors()[tone];
  return (
    <View style={styles.face}>
      {busy ? (
        <ActivityIndicator size={ICON_SIZE} color={color} />
      ) : (
        icon && <Icon name={icon} size={ICON_SIZE} tone={tone} />
      )}
      <Text
        bold
        tone={tone}
        numberOfLines={1}
        selectable={false}
        maxFontSizeMultiplier={MOST_TEXT_SCALE.oneLine}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** `kind` is main (one to a screen), tinted or plain. Paper's whole Button is too slow to draw on every card of a list. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  kind = 'tinted',
  tone = 'action',
  busy,
  disabled,
  grow,
  onPress,
  style,
}) {
  const colors = useColors();
  const isOff = Boolean(disabled || busy);
  const fill = isOff ? colors.line : colors[kind === 'main' ? tone : `${tone}Tint`];
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isOff}
      onPress={() => onPress()}
      rippleColor={kind === 'main' ? colors.onGradientTint : undefined}
      style={[styles.button, kind !== 'plain' && { backgroundColor: fill }, grow && styles.grow, style]}
    >
      <Face
        label={label}
        icon={icon}
        busy={busy}
        tone={isOff ? 'muted' : kind === 'main' ? 'onAction' : tone}
      />
    </TouchableRipple>
  );
}

/** A button for what only the server can do. */
export function OnlineButton({ offlineLabel = 'Connect to post', ...props }) {
  return useOnline() ? (
    <Button {...props} />
  ) : (
    <Button {...props} label={offlineLabel} icon={undefined} disabled />
  );
}

/** A main button that is pressed as often as a key, so it leaves the keyboard open and has no ripple to draw. */
export const KeyButton = ({ label, onPress }) => (
  <Tappable
    accessibilityLabel={label}
    {...likeAKey(onPress)}
    style={[styles.button, styles.grow, { backgroundColor: useColors().action }]}
  >
    <Face label={label} tone="onAction" />
  </Tappable>
);

export const IconButton = ({ icon, label, tone = 'action', onPress }) => (
  <Tappable accessibilityLabel={label} onPress={onPress} style={styles.iconButton}>
    <Icon name={icon} size={24} tone={tone} />
  </Tappable>
);

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.field },
  grow: { flexGrow: 1 },
  face: {
    ...CENTERED,
    flexDirection: 'row',
    gap: SPACE.s,
    minWidth: TARGET + SPACE.xl,
    minHeight: TARGET + SPACE.xs,
    paddingHorizontal: SPACE.m,
  },
  label: { flexShrink: 1 },
  iconButton: { ...CENTERED, width: TARGET, height: TARGET, borderRadius: RADIUS.round },
});
