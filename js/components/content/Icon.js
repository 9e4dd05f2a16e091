import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {useTheme} from '../../theme/theme';

/** A decorative icon. `name` must be a string literal somewhere in js/, because the website's font is a subset. */
export const Icon = memo(({name, size = 22, color = 'primary', style}) => {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
