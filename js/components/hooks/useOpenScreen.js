import {useNavigation} from '@react-navigation/native';
import {createContext, useCallback, useContext} from 'react';

/** The stack route that holds the tab navigator. */
export const TABS_ROUTE_NAME = 'Tabs';

/** The names of the screens in the current user's tab bar and side menu. */
export const MenuContext = createContext({tabNames: [], sideMenuNames: []});

/** Returns `openScreen(name, params)`. A screen can be a tab for one role and a stack screen for another. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const {tabNames} = useContext(MenuContext);
  return useCallback(
    (name, params) => {
      if (tabNames.includes(name)) {
        navigation.navigate(TABS_ROUTE_NAME, {screen: name, params}, {pop: true});
      } else {
        navigation.navigate(name, params);
      }
    },
    [navigation, tabNames],
  );
}
