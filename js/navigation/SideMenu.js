import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Icon} from '../components/content/Icon';
import {Logo} from '../components/content/Logo';
import {Text} from '../components/content/Text';
import {Avatar} from '../components/content/Thumbnail';
import {Touchable} from '../components/controls/Touchable';
import {TABS_ROUTE_NAME} from '../components/hooks/useOpenScreen';
import {GradientBackground} from '../components/layout/GradientBackground';
import {Row, Stack} from '../components/layout/Layout';
import {getAccountRoleLabel} from '../domain/text/labels';
import {useServices} from '../state/services';
import {selectAccount} from '../sync/accountSelectors';
import {createStyleHook} from '../theme/theme';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {describeUnreadCount, UnreadBadge} from './UnreadBadge';
import {useUnreadCounts} from './useUnreadCounts';

// React Native ignores aria-current, and ARIA does not allow aria-selected on a button.
const CURRENT_ITEM_PROPS = {app: {'aria-selected': true}, web: {'aria-current': 'page'}};

const isInSection = (path, {route, sectionPaths = []}) =>
  [route.path, ...sectionPaths].some((prefix) => `${path}/`.startsWith(`${prefix}/`));

/** Returns the name of the item that the topmost open screen belongs to, judged by its path, or else the open tab's. */
function getCurrentItemName(items, stackRoutes, stackState) {
  const [tabsRoute, ...openRoutes] = stackState.routes;
  const openItems = openRoutes
    .map(({name}) => stackRoutes.find((route) => route.name === name)?.path)
    .map((path) => items.find((item) => isInSection(path, item)));
  return openItems.findLast(Boolean)?.name ?? getFocusedRouteNameFromRoute(tabsRoute) ?? items[0].name;
}

export function SideMenu({items, stackRoutes, stackState, navigation}) {
  const styles = useStyles();
  const {clientType} = useServices();
  const insets = useSafeAreaInsets();
  const account = useSelector(selectAccount);
  const unreadCounts = useUnreadCounts(items);
  const currentName = getCurrentItemName(items, stackRoutes, stackState);

  function openItem({name, isSideMenuOnly}) {
    if (isSideMenuOnly) {
      navigation.reset({index: 1, routes: [stackState.routes[0], {name}]});
    } else {
      navigation.navigate(TABS_ROUTE_NAME, {screen: name}, {pop: true});
    }
  }

  return (
    <Stack role="navigation" style={[styles.menu, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <GradientBackground />
      <Row style={styles.brand}>
        <Logo size={32} />
        <Text variant="subtitle" weight="bold" color="onGradient">
          Plana
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map((item) => {
          const isCurrent = item.name === currentName;
          const color = isCurrent ? 'gradientEnd' : 'onGradient';
          return (
            <View key={item.name}>
              <Touchable
                label={item.label}
                accessibilityHint={describeUnreadCount(unreadCounts[item.name])}
                {...(isCurrent && CURRENT_ITEM_PROPS[clientType])}
                onPress={() => openItem(item)}
                style={[styles.item, isCurrent && styles.currentItem]}>
                <Icon name={item.icon} color={color} />
                <Text weight="medium" color={color}>
                  {item.label}
                </Text>
              </Touchable>
              <UnreadBadge count={unreadCounts[item.name]} style={styles.badge} />
            </View>
          );
        })}
      </ScrollView>
      <Row style={styles.account}>
        <Avatar name={account.user.displayName} />
        <Stack fill gap="none">
          <Text weight="semibold" color="onGradient" numberOfLines={1}>
            {account.user.displayName}
          </Text>
          <Text variant="caption" color="onGradientMuted">
            {getAccountRoleLabel(account)}
          </Text>
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  menu: {width: 232},
  brand: {paddingHorizontal: SPACING.xl, paddingTop: 28, paddingBottom: SPACING.lg},
  items: {gap: SPACING.xs, paddingHorizontal: 14},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  currentItem: {backgroundColor: colors.onGradient},
  badge: {position: 'absolute', top: 13, right: 14},
  account: {padding: SPACING.xl, paddingTop: 0},
}));
