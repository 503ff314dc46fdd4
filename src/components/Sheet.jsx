import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/keyboard';
import { Overlay } from '../platform/Overlay';
import { themedStyles } from '../theme/styles';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button, IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Notice } from './Notice';
import { Scrolling } from './Screen';
import { Text } from './Text';

// A sheet would otherwise cover a screen that is opened on top of its own.
const ScreenOverlay = (props) => useIsFocused() && <Overlay {...props} />;

/** A panel over the foot of the screen, shown for as long as it is rendered. `scroll={false}` makes it full height. */
export function Sheet({ title, onClose, scroll = true, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Cover = use(NavigationContext) ? ScreenOverlay : Overlay;
  return (
    <Cover onClose={onClose}>
      <AboveKeyboard style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Text size={18} bold grow accessibilityRole="header">
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </Row>
          {scroll ? <Scrolling>{children}</Scrolling> : children}
          {footer ? (
            <Stack gap="s" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </AboveKeyboard>
    </Cover>
  );
}

/** Asks before `onConfirm` runs, and stays open with the reason if that fails. */
export function ConfirmSheet({ text, label, tone, onConfirm, ...sheet }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => sheet.onClose(),
  });
  return (
    <Sheet
      {...sheet}
      footer={<Button kind="main" label={label} tone={tone} busy={isPending} onPress={mutate} />}
    >
      <Text>{text}</Text>
      {error && <Notice tone="danger">{error.message}</Notice>}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  tall: { flex: 1 },
  head: { paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingTop: SPACE.s },
  footer: { padding: SPACE.l, paddingTop: SPACE.s },
}));
