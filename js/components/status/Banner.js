import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme/theme';
import {MIN_TOUCH_SIZE, RADII, SPACING, TONES} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Row} from '../layout/Layout';

const TONE_ICONS = {
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline notice. `action` is `{label, onPress}`. */
export function Banner({message, tone = 'brand', icon = TONE_ICONS[tone], action}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row gap="none" style={[styles.banner, {backgroundColor: colors[background]}]}>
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
  banner: {paddingLeft: SPACING.md, borderRadius: RADII.field},
  message: {flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: 10},
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
});
