import {StyleSheet} from 'react-native';
import {formatNumber} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Card} from '../layout/Card';
import {AnimatedCount} from './AnimatedCount';

/** One figure and its label, for a cell of a Grid. `value` is a count or formatted text. */
export function StatTile({label, value, onPress}) {
  const isCount = typeof value === 'number';
  const text = isCount ? formatNumber(value) : value;
  const isNarrow = useIsNarrowLayout();
  const maxLength = isNarrow ? 4 : 5;
  const isLong = !useIsWideLayout() && text.length > maxLength;
  return (
    <Card label={`${text} ${label}`} onPress={onPress} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={isLong && styles.longValue}>
        {isCount ? <AnimatedCount count={value} /> : value}
      </Text>
      <Text variant={isNarrow ? 'small' : 'caption'} weight="regular" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 0, padding: SPACING.md, borderRadius: RADII.tile},
  narrowTile: {paddingHorizontal: SPACING.sm},
  longValue: {fontSize: 22},
});
