import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard, FieldScrollView } from '../platform/keyboard';
import { themedStyles } from '../theme/styles';
import { COLUMN, SPACE } from '../theme/tokens';
import { ConnectionBar } from './ConnectionBar';
import { Header } from './Header';
import { Stack } from './Layout';
import { Waiting } from './States';

/** Cards in a scrolling column. */
export const Scrolling = ({ children, ...props }) => (
  <FieldScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().content} {...props}>
    {children}
  </FieldScrollView>
);

/**
 * A header, a body and a `footer` that stays above the keyboard, within reach of a thumb. Given a `read`, it shows
 * that read's progress, error or age, and `children` may be a function of its data. A body that scrolls by itself,
 * such as a list, says `scroll={false}`.
 */
export function Screen({ read, staleSince = read?.staleSince, scroll = true, footer, children, ...header }) {
  const styles = useStyles();
  const isWaiting = read && read.data === undefined;
  const content = () => (typeof children === 'function' ? children(read.data) : children);
  const body = isWaiting ? <Waiting read={read} /> : content();
  return (
    <AboveKeyboard style={styles.frame}>
      <SafeAreaView style={styles.frame}>
        {useIsFocused() && <StatusBar style="auto" />}
        <Header {...header} />
        <View style={styles.page}>
          <ConnectionBar staleSince={staleSince} />
          {scroll ? <Scrolling>{body}</Scrolling> : body}
        </View>
        {footer && !isWaiting ? (
          <View style={styles.footer}>
            <Stack gap="s" style={styles.footerColumn}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </SafeAreaView>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.card },
  page: { flex: 1, backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.line },
  content: { ...COLUMN, padding: SPACE.l, gap: SPACE.l },
  footer: { borderTopWidth: 1, borderColor: colors.line },
  footerColumn: { ...COLUMN, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
}));
