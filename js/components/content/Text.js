import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from '../../theme/theme';
import {FONTS, TYPOGRAPHY} from '../../theme/tokens';

const variantStyles = StyleSheet.create(TYPOGRAPHY);

/** `variant`, `weight` and `color` are token names. */
export function Text({variant = 'body', weight, color = 'text', align, style, ...props}) {
  const {colors} = useTheme();
  const overrides = [weight && {fontFamily: FONTS[weight]}, align && {textAlign: align}];
  return <NativeText {...props} style={[variantStyles[variant], {color: colors[color]}, overrides, style]} />;
}
