import {createStackNavigator} from '@react-navigation/stack';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {TABS_ROUTE_NAME} from '../components/hooks/useOpenScreen';
import {useServices} from '../state/services';
import {useIsMotionReduced, useIsWideLayout} from '../theme/theme';
import {getScreenId} from './links';
import {renderScreenBoundary} from './ScreenBoundary';
import {buildScreenOptions, STACK_SCREEN_OPTIONS} from './screenOptions';
import {SideMenu} from './SideMenu';
import {TabNavigator} from './TabNavigator';

const {Navigator, Screen} = createStackNavigator();

export function StackNavigator({screenMap: {menuItems, tabs, stackRoutes}}) {
  const hasSideMenu = useIsWideLayout() && menuItems.length > 0;
  const isMotionReduced = useIsMotionReduced();
  const isPhoneApp = useServices().clientType === 'app';
  const isAnimated = isPhoneApp && !isMotionReduced;
  const isInSideMenu = (route) => hasSideMenu && menuItems.some((item) => item.name === route.name);

  const renderLayout = useCallback(
    ({state, navigation, children}) => (
      <View style={styles.layout}>
        {hasSideMenu && (
          <SideMenu items={menuItems} stackRoutes={stackRoutes} stackState={state} navigation={navigation} />
        )}
        <View style={styles.screens}>{children}</View>
      </View>
    ),
    [hasSideMenu, menuItems, stackRoutes],
  );

  return (
    <Navigator
      // The website detaches with `display: none`. A list then measures each row as 0 high, and renders all of them.
      detachInactiveScreens={isPhoneApp}
      layout={renderLayout}
      screenLayout={renderScreenBoundary}
      screenOptions={STACK_SCREEN_OPTIONS}>
      {tabs.length > 0 && <Screen name={TABS_ROUTE_NAME}>{() => <TabNavigator tabs={tabs} />}</Screen>}
      {stackRoutes.map((route) => (
        <Screen
          key={route.name}
          name={route.name}
          getComponent={route.getComponent}
          getId={getScreenId}
          options={buildScreenOptions(route, {isAnimated, isInSideMenu: isInSideMenu(route)})}
        />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
  // A screen that slides out must not cover the side menu.
  screens: {flex: 1, overflow: 'hidden'},
});
