import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { signOut } from '../api/account';
import { flashWarning } from '../components/Flashes';
import { Stack } from '../components/Layout';
import { MenuRow } from '../components/MenuRow';
import { Text } from '../components/Text';
import { useLeaving } from '../hooks/useLeaving';
import { ACCOUNT } from '../screens/account';
import { scopeOf, useSession } from '../stores/session';
import { useColors } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { HOME, menuOf } from './screens';

/** A new role changes the menu and may close the open screen, so the person is told. */
function announceNewRole(session, before) {
  if (scopeOf(session) === scopeOf(before) && session.role !== before.role)
    flashWarning(`Your role is now ${session.role}`);
}

/** The drawer: Home, the role's groups with one open at a time, and the person's own account. */
export function Menu({ navigation, state }) {
  const { company, user, role } = useSession();
  const groups = menuOf(role);
  const { leave, sheet } = useLeaving();
  useEffect(() => useSession.subscribe(announceNewRole), []);
  const current = getFocusedRouteNameFromRoute(state.routes[0]) ?? HOME.name;
  const isCurrent = ({ name }) => `${current}/`.startsWith(`${name}/`);
  const usualGroup =
    groups.find(({ screens }) => screens.some(isCurrent)) ?? (groups.length > 2 ? null : groups[0]);
  const [openTitle = usualGroup?.title, setOpenTitle] = useState();

  // Whatever the menu opens lies directly on Home, so Back leads there. Home keeps its key, or it would be built anew.
  function open(name) {
    const [stack] = navigation.getState().routes;
    const home = { name: HOME.name, key: stack.state?.routes.find((route) => route.name === HOME.name)?.key };
    const routes = name === HOME.name ? [home] : [home, { name }];
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: stack.name, key: stack.key, state: { routes } }] }),
    );
    navigation.closeDrawer();
  }
  const rowOf = ({ name, menu }, props) => (
    <MenuRow key={name} {...menu} {...props} selected={isCurrent({ name })} onPress={() => open(name)} />
  );

  function groupOf({ title, icon, screens }) {
    if (screens.length === 1 && screens[0].menu.title === title) return rowOf(screens[0], { bold: true });
    const isOpen = title === openTitle;
    return (
      <Stack key={title}>
        <MenuRow
          {...{ title, icon }}
          bold
          aria-expanded={isOpen}
          trailing={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpenTitle(isOpen ? null : title)}
        />
        {isOpen && <Stack style={{ paddingLeft: SPACE.xl }}>{screens.map((screen) => rowOf(screen))}</Stack>}
      </Stack>
    );
  }

  return (
    <Stack grow role="navigation">
      <LinearGradient colors={useColors().gradient} start={[0, 0]} end={[1, 1]}>
        <SafeAreaView edges={['top', 'left']} style={{ padding: SPACE.xl }}>
          <Text size={18} bold tone="onGradient" numberOfLines={2}>
            {company.name}
          </Text>
          <Text size={14} tone="onGradient" numberOfLines={1}>
            {user.email}
          </Text>
        </SafeAreaView>
      </LinearGradient>
      <SafeAreaView edges={['bottom', 'left']} style={{ flex: 1 }}>
        <ScrollView contentContainerStyle={{ padding: SPACE.m }}>
          {rowOf(HOME, { bold: true })}
          {groups.map(groupOf)}
          {rowOf(ACCOUNT, { bold: true })}
          <MenuRow title="Sign out" icon="logout" onPress={() => leave('Sign out', signOut)} />
        </ScrollView>
      </SafeAreaView>
      {sheet}
    </Stack>
  );
}
