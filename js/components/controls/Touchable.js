import {TouchableRipple} from 'react-native-paper';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';

const RIPPLE_COLOR = 'rgba(29, 179, 179, 0.18)';

/** The base of every pressable surface. It is a button unless `role` says otherwise. */
export function Touchable({label, role = 'button', isDisabled = false, onPress, children, ...props}) {
  const handlePress = useDoubleTapGuard(onPress);
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      rippleColor={RIPPLE_COLOR}
      underlayColor={RIPPLE_COLOR}
      onPress={handlePress}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
