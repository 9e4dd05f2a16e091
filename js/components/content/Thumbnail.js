import {StyleSheet, View} from 'react-native';
import {getInitials} from '../../domain/text/attendingNames';
import {useTheme} from '../../theme/theme';
import {RADII, TONES} from '../../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

/** The decorative square that leads a row. It holds an `icon`, a short `text` or `children`. */
export function Thumbnail({icon, text, tone = 'brand', style, children}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View aria-hidden style={[styles.thumbnail, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} color={foreground} />}
      {Boolean(text) && (
        <Text variant="small" weight="bold" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Avatar({name}) {
  return <Thumbnail text={getInitials(name)} style={styles.round} />;
}

const styles = StyleSheet.create({
  thumbnail: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field},
  round: {borderRadius: RADII.pill},
});
