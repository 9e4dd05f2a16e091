import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {getRemainingSeconds} from '../../../domain/games/gameState';
import {formatNumber} from '../../../domain/text/formatting';
import {RADII, SPACING} from '../../../theme/tokens';
import {useGameSelector} from '../scenes/GameLoopContext';

const LOW_TIME_SECONDS = 10;

const formatDuration = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function StatusValue({label, selectValue, formatValue, getColor}) {
  const value = useGameSelector(selectValue);
  return (
    <Text
      testID={label}
      variant="title"
      color={getColor?.(value)}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.value}>
      {formatValue(value)}
    </Text>
  );
}

function StatusTile(props) {
  return (
    <Card style={styles.tile}>
      <StatusValue {...props} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {props.label}
      </Text>
    </Card>
  );
}

export function StatusPanel() {
  return (
    <Row>
      <StatusTile label="Score" selectValue={(state) => state.score} formatValue={formatNumber} />
      <StatusTile
        label="Combo"
        selectValue={(state) => state.combo}
        formatValue={(combo) => `×${combo}`}
        getColor={(combo) => (combo > 1 ? 'primary' : 'text')}
      />
      <StatusTile
        label="Time"
        selectValue={getRemainingSeconds}
        formatValue={formatDuration}
        getColor={(seconds) => (seconds <= LOW_TIME_SECONDS ? 'warning' : 'text')}
      />
    </Row>
  );
}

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
