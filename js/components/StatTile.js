import {StyleSheet} from 'react-native';
import {RADII, SPACING} from '../theme/tokens';
import {Card} from './Card';
import {Text} from './Text';

/** One formatted figure and its label, for a cell of a Grid. */
export function StatTile({label, value, onPress}) {
  return (
    <Card label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={value.length > 4 && styles.longValue}>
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
