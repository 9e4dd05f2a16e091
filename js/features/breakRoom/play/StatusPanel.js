import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../domain/formatting';
import {RADII, SPACING} from '../../../theme/tokens';

const LOW_TIME_SECONDS = 10;

const formatDuration = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const StatusTile = memo(({label, value, color}) => (
  <Card style={styles.tile}>
    <Text
      testID={label}
      variant="title"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.value}>
      {value}
    </Text>
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
      {label}
    </Text>
  </Card>
));

export const StatusPanel = memo(({score, combo, remainingSeconds}) => (
  <Row>
    <StatusTile label="Score" value={formatNumber(score)} />
    <StatusTile label="Combo" value={`×${combo}`} color={combo > 1 ? 'primary' : 'text'} />
    <StatusTile
      label="Time"
      value={formatDuration(remainingSeconds)}
      color={remainingSeconds <= LOW_TIME_SECONDS ? 'warning' : 'text'}
    />
  </Row>
));

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
  },
  value: {fontSize: 25, fontVariant: ['tabular-nums']},
});
