import { DrawerActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { COLUMN, MOST_TEXT_SCALE, SPACE, TARGET } from '../theme/tokens';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MOST_TEXT_SCALE.oneLine };

/** True inside a screen that the menu opens. */
export const InMenu = createContext(false);

function WayOut({ tone }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  if (!use(InMenu))
    return <IconButton icon="arrow-left" label="Back" tone={tone} onPress={navigation.goBack} />;
  if (isWide) return <View style={{ width: SPACE.s }} />;
  return (
    <IconButton
      icon="menu"
      label="Menu"
      tone={tone}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

/** `actions` are `{icon, label, onPress}`; false ones are left out. */
export const Header = ({ title, subtitle, actions = [], tone }) => (
  <Row gap="xs" style={styles.header}>
    <WayOut tone={tone ?? 'text'} />
    <Stack grow>
      <Text size={subtitle ? 18 : 20} bold tone={tone} {...ONE_LINE} accessibilityRole="header">
        {title}
      </Text>
      {subtitle ? (
        <Text size={12} tone={tone ?? 'muted'} {...ONE_LINE}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
    {actions.filter(Boolean).map((action) => (
      <IconButton key={action.label} tone={tone} {...action} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  header: { ...COLUMN, minHeight: TARGET + SPACE.m, paddingHorizontal: SPACE.xs },
});
