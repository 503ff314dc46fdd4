// A screen is `{name, component, permission?, props?, menu?}`. Its name is also its address, under /app.
import { can, menuGroupsOf } from '../../domain/roles';
import { accountScreens } from '../screens/account';
import { HomeScreen } from '../screens/home/HomeScreen';
import { journal } from '../screens/journal';
import { logistics } from '../screens/logistics';
import { master } from '../screens/master';
import { production } from '../screens/production';
import { purchasing } from '../screens/purchasing';
import { reports } from '../screens/reports';
import { UnsentScreen } from '../screens/shared/UnsentScreen';
import { stock } from '../screens/stock';

const GROUPS = { master, stock, purchasing, production, logistics, reports, journal };

export const HOME = { name: 'home', component: HomeScreen, menu: { title: 'Home', icon: 'home-outline' } };

const UNSENT = { name: 'unsent', component: UnsentScreen };

export const SCREENS = [
  HOME,
  UNSENT,
  ...accountScreens,
  ...Object.values(GROUPS).flatMap((group) => group.screens),
];

export const allowedTo = (role, screens) =>
  screens.filter(({ permission }) => !permission || can(role, permission));

/** The role's menu groups, each with the screens that it lists. */
export const menuOf = (role) =>
  menuGroupsOf(role).map((name) => ({
    ...GROUPS[name],
    screens: allowedTo(role, GROUPS[name].screens).filter(({ menu }) => menu),
  }));
