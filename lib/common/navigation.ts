import { createNavigationContainerRef, StackActions, type NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Today: undefined;
  Tasks: { listId?: string } | undefined;
  Goals: undefined;
  Calendar: undefined;
};

/** Every screen's parameters. Each table in `app/routes` adds its own screens to this. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}
export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export const navigation = createNavigationContainerRef<RouteParams>();

type Target<Name extends keyof Routes> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

export const openScreen = <Name extends keyof Routes>(...[name, params]: Target<Name>): void =>
  navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } });

export const replaceScreen = <Name extends keyof Routes>(...[name, params]: Target<Name>): void =>
  navigation.dispatch(StackActions.replace(name, params));

/** Closes everything above the tabs. */
export const openTab = <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]): void =>
  navigation.navigate('Tabs', { screen, params } as Routes['Tabs'], { pop: true });

export const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : openTab('Today'));
