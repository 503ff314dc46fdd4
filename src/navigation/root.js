import { getDrawerStatusFromState } from '@react-navigation/drawer';
import {
  CommonActions,
  createNavigationContainerRef,
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import { HOME } from './screens';

export const root = createNavigationContainerRef();

export const screenIn = (route) => getFocusedRouteNameFromRoute(route) ?? HOME.name;

/** Whatever the menu opens lies directly on Home, so Back leads there. Home keeps its key, or it would be built anew. */
export function openFromMenu(name) {
  const state = root.getRootState();
  const [stack] = state.routes;
  const opened = name === HOME.name ? [] : [{ name }];
  if (getDrawerStatusFromState(state) === 'closed') {
    root.dispatch(StackActions.popTo(HOME.name));
    if (opened.length) root.dispatch(StackActions.push(name));
    return;
  }
  // Closing the drawer would take a browser one step back, and lose Home from its history. A reset closes it in place.
  const home = { name: HOME.name, key: stack.state?.routes.find((route) => route.name === HOME.name)?.key };
  root.dispatch(CommonActions.reset({ routes: [{ ...stack, state: { routes: [home, ...opened] } }] }));
}
