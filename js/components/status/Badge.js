import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme/theme';
import {RADII, SPACING, TONES} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';

/** A short status. `tone` is a key of TONES. */
export function Badge({label, tone = 'brand', icon}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="small" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill},
});
