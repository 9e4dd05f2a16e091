import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {memoizeControl} from './memoizeControl';
import {Touchable} from './Touchable';

const VARIANTS = {
  filled: {background: 'primary', foreground: 'onPrimary'},
  outlined: {border: 'brand', foreground: 'primary'},
  subtle: {border: 'border', foreground: 'primary'},
  text: {foreground: 'primary'},
  accent: {background: 'accent', foreground: 'onAccent'},
  destructive: {background: 'errorContainer', foreground: 'error'},
};

function getVariantColors(variant, isDisabled) {
  if (isDisabled) {
    return {background: variant === 'text' ? undefined : 'border', foreground: 'textMuted'};
  }
  return VARIANTS[variant];
}

/** A pill button. It ignores presses while `isLoading`. `accessibilityLabel` defaults to `label`. */
export const Button = memoizeControl(
  ({
    label,
    accessibilityLabel = label,
    variant = 'filled',
    isCompact = variant === 'text',
    icon,
    trailingIcon,
    isDisabled = false,
    isLoading = false,
    onPress,
    style,
  }) => {
    const {colors} = useTheme();
    const {background, border, foreground} = getVariantColors(variant, isDisabled);
    const colorStyle = {
      backgroundColor: colors[background],
      borderColor: colors[border ?? background] ?? 'transparent',
    };
    return (
      <Touchable
        label={accessibilityLabel}
        aria-busy={isLoading}
        isDisabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={[styles.button, isCompact && styles.compact, variant === 'text' && styles.text, colorStyle, style]}>
        {isLoading && (
          <View aria-hidden>
            <ActivityIndicator size="small" color={colors[foreground]} />
          </View>
        )}
        {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
        <Text
          weight="semibold"
          color={foreground}
          align="center"
          style={[styles.label, !isCompact && styles.largeLabel]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      </Touchable>
    );
  },
);

export const IconButton = memoizeControl(({label, icon, color = 'primary', isDisabled, onPress}) => (
  <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()} style={styles.iconButton}>
    <Icon name={icon} size={24} color={isDisabled ? 'chartNeutral' : color} />
  </Touchable>
));

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14},
  text: {paddingHorizontal: SPACING.sm},
  label: {flexShrink: 1, fontSize: 14},
  largeLabel: {fontSize: 16},
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
