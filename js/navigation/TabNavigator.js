import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useCallback, useMemo} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {DeletionNoticeProvider} from '../features/privacy/DeletionNoticeProvider';
import {useIsWideLayout} from '../theme/theme';
import {renderScreenBoundary} from './ScreenBoundary';
import {TabBar} from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator();
const SCREEN_OPTIONS = {headerShown: false};

/** The tab bar covers the bottom inset, so the screen above it has none. */
function TabInsetsProvider({children}) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const tabInsets = useMemo(() => (isWide ? insets : {...insets, bottom: 0}), [insets, isWide]);
  return <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>;
}

const renderTabScreen = (props) => <TabInsetsProvider>{renderScreenBoundary(props)}</TabInsetsProvider>;
const renderHomeScreen = (props) => <DeletionNoticeProvider>{renderTabScreen(props)}</DeletionNoticeProvider>;

export function TabNavigator({tabs}) {
  const isWide = useIsWideLayout();
  const renderTabBar = useCallback((props) => !isWide && <TabBar {...props} tabs={tabs} />, [isWide, tabs]);
  return (
    <Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={renderTabScreen}
      screenOptions={SCREEN_OPTIONS}>
      {tabs.map(({name, route}, index) => (
        <Screen
          key={name}
          name={name}
          getComponent={route.getComponent}
          layout={index === 0 ? renderHomeScreen : undefined}
          options={{title: route.title, nextScreenNames: route.nextScreenNames}}
        />
      ))}
    </Navigator>
  );
}
