import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { navigationRef } from './navigationRef';
import type { RootRoutes } from './routes';

/**
 * Opens a screen above the current one, unless it is the current one. `navigate` would replace the params of a
 * screen with the same name, so Back from a quoted post would skip the quote.
 */
export function pushScreen<Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === name && shallow<unknown>(route.params, params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}
