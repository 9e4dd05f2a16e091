import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from '../../theme/theme';
import {MIN_TOUCH_SIZE, RADII, SPACING, TONES} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Row} from '../layout/Layout';

// With its icon and padding, at the default text size.
const MIN_MESSAGE_WIDTH = 170;
const TONE_ICONS = {
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline notice. `action` is `{label, onPress}`, and moves below the message if it would crowd it. */
export function Banner({message, tone = 'brand', icon = TONE_ICONS[tone], action}) {
  const {colors} = useTheme();
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const {foreground, background} = TONES[tone];
  return (
    <Row wrap gap="none" style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Row style={[styles.content, {flexBasis}]}>
        <Icon name={icon} size={18} color={foreground} />
        <Text
          role={tone === 'error' ? 'alert' : 'status'}
          isAnnouncedOnMount={tone !== 'brand'}
          variant="caption"
          weight="medium"
          color={foreground}
          style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADII.field},
  content: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 10},
  message: {flex: 1, minWidth: 0},
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
});
