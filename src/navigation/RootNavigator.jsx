import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { InMenu } from '../components/Header';
import { useRole } from '../hooks/useCompany';
import { useIsWide } from '../hooks/useIsWide';
import { CreateCompanyScreen } from '../screens/account/CreateCompanyScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { scopeOf, useSession } from '../stores/session';
import { Menu } from './Menu';
import { root, screenIn } from './root';
import { ScreenBoundary } from './ScreenBoundary';
import { allowedTo, HOME, SCREENS } from './screens';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();

const paths = Object.fromEntries(SCREENS.map(({ name }) => [name, name]));
const LINKING = {
  prefixes: [],
  config: { screens: { app: { path: 'app', initialRouteName: HOME.name, screens: paths } } },
};
const AT_HOME = { routes: [{ name: 'app', state: { routes: [{ name: HOME.name }] } }] };
const TAB_TITLE = { enabled: false };

// Without the card style, a list in a stack screen does not scroll on the web.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A menu's screen has the menu button only where it lies directly on Home; opened from elsewhere, it has Back. */
const isTopLevel = ({ navigation, route }) =>
  navigation.getState().routes.findIndex(({ key }) => key === route.key) <= 1;

const Screens = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {allowedTo(useRole(), SCREENS).map(({ name, component: Component, props, menu }) => (
      <Stack.Screen key={name} name={name}>
        {(routeProps) => (
          <InMenu value={Boolean(menu) && isTopLevel(routeProps)}>
            <ScreenBoundary>
              <Component {...props} {...routeProps} />
            </ScreenBoundary>
          </InMenu>
        )}
      </Stack.Screen>
    ))}
  </Stack.Navigator>
);

function CompanyNavigator(container) {
  const { dark, colors } = useTheme();
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors, border: colors.line } };
  const isWide = useIsWide();
  const options = ({ route }) => ({
    headerShown: false,
    drawerType: isWide ? 'permanent' : 'front',
    drawerStyle: { width: 290 },
    // Anywhere else, a swipe from the edge means Back.
    swipeEnabled: screenIn(route) === HOME.name,
  });
  return (
    <NavigationContainer {...container} ref={root} theme={theme} linking={LINKING} documentTitle={TAB_TITLE}>
      <Drawer.Navigator screenOptions={options} drawerContent={({ state }) => <Menu state={state} />}>
        <Drawer.Screen name="app" component={Screens} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const isSignedIn = useSession((session) => Boolean(session.user));
  const scope = useSession(scopeOf);
  // A browser's address is for the first company opened. The next company, or the next person, starts at Home.
  const [initialState, setInitialState] = useState();
  if (!isSignedIn) return <SignInScreen />;
  if (!scope) return <CreateCompanyScreen />;
  return (
    <CompanyNavigator key={scope} initialState={initialState} onReady={() => setInitialState(AT_HOME)} />
  );
}
