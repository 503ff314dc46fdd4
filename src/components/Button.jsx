import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useOnline } from '../stores/connection';
import { useColors } from '../theme/styles';
import { MOST_TEXT_SCALE, RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MODES = { main: 'contained', tinted: 'contained-tonal', plain: 'text' };

/** `kind` is main (one to a screen), tinted or plain. */
export function Button({
  label,
  kind = 'tinted',
  tone = 'action',
  busy,
  disabled,
  grow,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperButton
      accessibilityLabel={label}
      {...props}
      maxFontSizeMultiplier={MOST_TEXT_SCALE.oneLine}
      mode={MODES[kind]}
      buttonColor={{ main: colors[tone], tinted: colors[`${tone}Tint`] }[kind]}
      textColor={kind === 'main' ? colors.onAction : colors[tone]}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, grow && styles.grow, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !props.icon && !busy && styles.bareLabel]}
    >
      {label}
    </PaperButton>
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

export const IconButton = ({ icon, label, tone = 'action', onPress }) => (
  <Tappable accessibilityLabel={label} onPress={onPress} style={styles.iconButton}>
    <Icon name={icon} size={24} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.field },
  grow: { flexGrow: 1 },
  content: { minHeight: TARGET + SPACE.xs },
  label: { fontSize: 16, lineHeight: 22 },
  bareLabel: { marginHorizontal: SPACE.m },
  iconButton: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
