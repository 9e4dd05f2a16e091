import {createStackNavigator} from '@react-navigation/stack';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {TABS_ROUTE_NAME} from '../components/hooks/useOpenScreen';
import {useIsMotionReduced, useIsWideLayout} from '../theme/theme';
import {renderScreenBoundary} from './ScreenBoundary';
import {SideMenu} from './SideMenu';
import {TabNavigator} from './TabNavigator';

const {Navigator, Screen} = createStackNavigator();

export function StackNavigator({screenMap: {menuItems, tabs, stackRoutes}}) {
  const hasSideMenu = useIsWideLayout() && menuItems.length > 0;
  const isMotionReduced = useIsMotionReduced();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.fill,
    ...((isMotionReduced || hasSideMenu) && {animation: 'none'}),
  };

  const renderLayout = useCallback(
    ({state, navigation, children}) => (
      <View style={styles.layout}>
        {hasSideMenu && (
          <SideMenu items={menuItems} stackRoutes={stackRoutes} stackState={state} navigation={navigation} />
        )}
        <View style={styles.fill}>{children}</View>
      </View>
    ),
    [hasSideMenu, menuItems, stackRoutes],
  );

  return (
    <Navigator layout={renderLayout} screenLayout={renderScreenBoundary} screenOptions={screenOptions}>
      {tabs.length > 0 && <Screen name={TABS_ROUTE_NAME}>{() => <TabNavigator tabs={tabs} />}</Screen>}
      {stackRoutes.map(({name, title, component, options}) => (
        <Screen key={name} name={name} component={component} options={{title, ...options}} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
});
