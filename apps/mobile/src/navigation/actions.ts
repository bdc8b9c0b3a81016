import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { MainScreenName } from './types';

/**
 * Returns an action that leaves `name` directly above Home. Results and Map are two views of one
 * search, so they replace each other, and Back leads to Home from both.
 */
export function showMainScreen(name: MainScreenName) {
  return (state: NavigationState) => {
    const routeNames = name === 'Home' ? [name] : ['Home', name];
    // A route that keeps its key stays mounted.
    const routes = routeNames.map(routeName => ({
      name: routeName,
      key: state.routes.find(route => route.name === routeName)?.key,
    }));
    return CommonActions.reset({ index: routes.length - 1, routes });
  };
}
