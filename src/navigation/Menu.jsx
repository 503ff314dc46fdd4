import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, memo, useDeferredValue, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { signOut } from '../api/account';
import { flashWarning } from '../components/Flashes';
import { Stack } from '../components/Layout';
import { MenuRow } from '../components/MenuRow';
import { Text } from '../components/Text';
import { useRole } from '../hooks/useCompany';
import { useLeaving } from '../hooks/useLeaving';
import { ACCOUNT } from '../screens/account';
import { scopeOf, useSession } from '../stores/session';
import { useColors } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { openFromMenu, screenIn } from './root';
import { HOME, menuOf } from './screens';

/** A new role changes the menu and may close the open screen, so the person is told. */
function announceNewRole(session, before) {
  if (scopeOf(session) === scopeOf(before) && session.role !== before.role)
    flashWarning(`Your role is now ${session.role}`);
}

// The menu is drawn again at every change of screen, so its parts are drawn only when they change.
const Head = memo(function Head() {
  const { company, user } = useSession();
  return (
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
  );
});

const ScreenRow = memo(({ screen: { name, menu }, ...props }) => (
  <MenuRow {...menu} {...props} onPress={() => openFromMenu(name)} />
));

const GroupRow = memo(({ isOpen, onUnfold, ...props }) => (
  <MenuRow
    {...props}
    bold
    aria-expanded={isOpen}
    trailing={isOpen ? 'chevron-up' : 'chevron-down'}
    onPress={() => onUnfold(isOpen ? null : props.title)}
  />
));

const SignOutRow = memo(function SignOutRow() {
  const { leave, sheet } = useLeaving();
  return (
    <>
      <MenuRow title="Sign out" icon="logout" onPress={() => leave('Sign out', signOut)} />
      {sheet}
    </>
  );
});

const Contents = memo(function Contents({ current }) {
  const groups = menuOf(useRole());
  useEffect(() => useSession.subscribe(announceNewRole), []);
  const isCurrent = ({ name }) => `${current}/`.startsWith(`${name}/`);
  const usualGroup =
    groups.find(({ screens }) => screens.some(isCurrent)) ?? (groups.length > 2 ? null : groups[0]);
  const [openTitle = usualGroup?.title, setOpenTitle] = useState();

  const rowOf = (screen, props) => (
    <ScreenRow key={screen.name} screen={screen} {...props} selected={isCurrent(screen)} />
  );

  function groupOf({ title, icon, screens }) {
    if (screens.length === 1 && screens[0].menu.title === title) return rowOf(screens[0], { bold: true });
    const isOpen = title === openTitle;
    return (
      <Fragment key={title}>
        <GroupRow title={title} icon={icon} isOpen={isOpen} onUnfold={setOpenTitle} />
        {isOpen && <Stack style={{ paddingLeft: SPACE.xl }}>{screens.map((screen) => rowOf(screen))}</Stack>}
      </Fragment>
    );
  }

  return (
    <Stack grow role="navigation">
      <Head />
      <SafeAreaView edges={['bottom', 'left']} style={{ flex: 1 }}>
        <ScrollView contentContainerStyle={{ padding: SPACE.m }}>
          {rowOf(HOME, { bold: true })}
          {groups.map(groupOf)}
          {rowOf(ACCOUNT, { bold: true })}
          <SignOutRow />
        </ScrollView>
      </SafeAreaView>
    </Stack>
  );
});

/**
 * The drawer: Home, the role's groups with one open at a time, and the person's own account. A new screen is drawn
 * first, and then the menu's mark on it.
 */
export const Menu = ({ state }) => <Contents current={useDeferredValue(screenIn(state.routes[0]))} />;
