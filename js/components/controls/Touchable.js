import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';

const PRESSED_COLOR = 'rgba(29, 179, 179, 0.18)';
const HOVERED_COLOR = 'rgba(29, 179, 179, 0.09)';
// From Android 9, a borderless ripple must be in the foreground, where `overflow` clips it.
const MIN_FOREGROUND_RIPPLE_API_LEVEL = 28;
const RIPPLE = Platform.select({
  android: {color: PRESSED_COLOR, borderless: true, foreground: Platform.Version >= MIN_FOREGROUND_RIPPLE_API_LEVEL},
});

/** The base of every pressable surface. It is a button unless `role` says otherwise. */
export function Touchable({label, role = 'button', isDisabled = false, onPress, style, children, ...props}) {
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled || !(onPress || props.onLongPress)}
      android_ripple={RIPPLE}
      onPress={handlePress}
      style={({hovered}) => [styles.surface, hovered && styles.hovered, style]}
      {...props}>
      {({pressed}) => (
        <>
          {children}
          {pressed && !RIPPLE && <View style={[StyleSheet.absoluteFill, styles.pressedOverlay]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden'},
  hovered: {backgroundColor: HOVERED_COLOR},
  pressedOverlay: {backgroundColor: PRESSED_COLOR, pointerEvents: 'none'},
});
