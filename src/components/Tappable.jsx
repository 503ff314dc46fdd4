import { Pressable, StyleSheet, View } from 'react-native';
import { TARGET } from '../theme/tokens';

/** A view that can be tapped if it is given `onPress`, and shows that it was. */
export function Tappable({ onPress, style, ...props }) {
  if (!onPress) return <View {...props} style={style} />;
  const look = ({ pressed }) => [styles.target, style, pressed && styles.pressed];
  return <Pressable accessibilityRole="button" {...props} onPress={() => onPress()} style={look} />;
}

const styles = StyleSheet.create({ target: { minHeight: TARGET }, pressed: { opacity: 0.6 } });
