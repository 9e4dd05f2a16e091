import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Card} from '../layout/Card';

/** One formatted figure and its label, for a cell of a Grid. */
export function StatTile({label, value, onPress}) {
  const maxLength = useIsNarrowLayout() ? 4 : 5;
  const isLong = !useIsWideLayout() && value.length > maxLength;
  return (
    <Card label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={isLong && styles.longValue}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 0, padding: SPACING.md, borderRadius: RADII.tile},
  longValue: {fontSize: 22},
});
