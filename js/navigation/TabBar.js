import {View} from 'react-native';
import {Icon} from '../components/content/Icon';
import {Text} from '../components/content/Text';
import {Touchable} from '../components/controls/Touchable';
import {createStyleHook} from '../theme/theme';
import {RADII, SPACING} from '../theme/tokens';
import {describeUnreadCount, UnreadBadge} from './UnreadBadge';
import {useUnreadCounts} from './useUnreadCounts';

export function TabBar({tabs, state, descriptors, navigation, insets}) {
  const styles = useStyles();
  const unreadCounts = useUnreadCounts(tabs);
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;

  function pressTab({key, name}) {
    // The focused screen's useScrollToTop listens for this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}, tabBarStyle]}>
      {tabs.map(({name, label, icon}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <View key={name} style={styles.cell}>
            <Touchable
              role="tab"
              label={label}
              accessibilityHint={describeUnreadCount(unreadCounts[name])}
              aria-selected={isSelected}
              onPress={() => pressTab(state.routes[index])}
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
            <UnreadBadge count={unreadCounts[name]} style={styles.badge} />
          </View>
        );
      })}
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
