import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from '../components/content/Icon';
import {Text} from '../components/content/Text';
import {Touchable} from '../components/controls/Touchable';
import {createStyleHook} from '../theme/theme';
import {RADII, SPACING} from '../theme/tokens';
import {describeUnreadCount, UnreadBadge} from './UnreadBadge';
import {useUnreadCounts} from './useUnreadCounts';

const Tab = memo(({tab: {name, label, icon}, routeKey, isSelected, unreadCount, navigation}) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';

  function pressTab() {
    // The focused screen's useScrollToTop listens for this event.
    navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View style={styles.cell}>
      <Touchable
        role="tab"
        label={label}
        accessibilityHint={describeUnreadCount(unreadCount)}
        aria-selected={isSelected}
        onPress={pressTab}
        style={styles.tab}>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={icon} color={color} />
        </View>
        <Text
          variant="small"
          weight={isSelected ? 'bold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
});

export function TabBar({tabs, state, descriptors, navigation, insets}) {
  const styles = useStyles();
  const unreadCounts = useUnreadCounts(tabs);
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}, tabBarStyle]}>
      {tabs.map((tab, index) => (
        <Tab
          key={tab.name}
          tab={tab}
          routeKey={state.routes[index].key}
          isSelected={index === state.index}
          unreadCount={unreadCounts[tab.name]}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface},
  cell: {flex: 1},
  tab: {alignItems: 'center', gap: 2, paddingVertical: SPACING.sm},
  indicator: {alignItems: 'center', width: 54, paddingVertical: 3, overflow: 'hidden', borderRadius: RADII.pill},
  selectedIndicator: {backgroundColor: colors.selectedBackground},
  badge: {position: 'absolute', top: SPACING.xs, left: '50%', marginLeft: SPACING.sm},
  label: {fontSize: 11},
}));
