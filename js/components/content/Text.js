import {Children, memo} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {memoizeByArgument} from '../../domain/collections';
import {createTokenStyles, useTheme} from '../../theme/theme';
import {FONTS, TYPOGRAPHY} from '../../theme/tokens';
import {useAnnouncement} from './announcements';
import {addEmailBreaks} from './emailBreaks';

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const weightStyles = createTokenStyles(FONTS, (fontFamily) => ({fontFamily}));
const alignStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
const getColorStyle = memoizeByArgument((color) => StyleSheet.create({text: {color}}).text);

/** React Native announces nothing for a live region role, and its Text ignores `aria-live`. */
function LiveText({role, isAnnouncedOnMount = role === 'alert', ...props}) {
  const parts = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(parts.join(''), {isAnnouncedOnMount});
  return <NativeText {...props} role={role} />;
}

/**
 * `variant`, `weight` and `color` are token names.
 * A screen reader announces role "status" when the text changes, and role "alert" also when it appears.
 */
export const Text = memo(({variant = 'body', weight, color = 'text', align, style, children, ...props}) => {
  const {colors} = useTheme();
  const Component = props.role === 'alert' || props.role === 'status' ? LiveText : NativeText;
  return (
    <Component
      {...props}
      style={[variantStyles[variant], getColorStyle(colors[color]), weightStyles[weight], alignStyles[align], style]}>
      {/* A phone would copy the break characters of selectable text. */}
      {props.selectable ? children : addEmailBreaks(children)}
    </Component>
  );
});
