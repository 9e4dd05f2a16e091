import {View} from 'react-native';
import {Text} from '../components/content/Text';
import {formatNumber} from '../domain/text/formatting';
import {createStyleHook} from '../theme/theme';
import {RADII} from '../theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

/** Returns the `accessibilityHint` of the control that shows the badge. */
export const describeUnreadCount = (count) => (count > 0 ? `${formatNumber(count)} new` : undefined);

/** It is drawn over its control and not inside it, so the control's visible text stays equal to its name. */
export function UnreadBadge({count, style}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View aria-hidden style={[styles.badge, style]}>
        <Text variant="small" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

const useStyles = createStyleHook(({colors}) => ({
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  count: {fontSize: 11},
}));
