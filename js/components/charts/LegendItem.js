import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {Text} from '../content/Text';
import {Row} from '../layout/Layout';

/** One entry of a chart's legend. `color` is a token name. */
export function LegendItem({color, label}) {
  const {colors} = useTheme();
  return (
    <Row gap="xs" style={styles.shrink}>
      <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
      <Text variant="caption" color="textMuted" style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({shrink: {flexShrink: 1}, swatch: {width: 8, height: 8, borderRadius: 4}});
