import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AboveKeyboard, FieldScrollView } from '../../platform/keyboard';
import { useColors } from '../../theme/styles';
import { SPACE } from '../../theme/tokens';

// The main button follows the fields here, so the keyboard must leave it in sight too.
const BUTTON_ROOM = 400;

/** The frame of the screens that come before Home: a gradient, the mark unless `compact`, a title and one card. */
export const Welcome = ({ title, text, compact, children }) => (
  <LinearGradient colors={useColors().gradient} style={styles.fill}>
    <StatusBar style="light" />
    <AboveKeyboard style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <FieldScrollView
          roomBelow={BUTTON_ROOM}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Stack gap="s" style={styles.head}>
            {!compact && <IconCircle name="package-variant-closed" tone="onGradient" size={88} />}
            <Text size={24} bold center tone="onGradient" accessibilityRole="header">
              {title}
            </Text>
            <Text center tone="onGradient">
              {text}
            </Text>
          </Stack>
          <Card style={styles.card}>{children}</Card>
        </FieldScrollView>
      </SafeAreaView>
    </AboveKeyboard>
  </LinearGradient>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: SPACE.xl, gap: SPACE.xl },
  head: { alignItems: 'center', maxWidth: 400 },
  card: { width: '100%', maxWidth: 400, padding: SPACE.xl },
});
