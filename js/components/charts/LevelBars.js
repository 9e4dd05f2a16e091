import {StyleSheet, View} from 'react-native';
import {ZWISCH_LEVEL_LABELS} from '../../domain/text/labels';
import {useTheme} from '../../theme/theme';

const LEVELS = Object.keys(ZWISCH_LEVEL_LABELS);

/** Four rising bars, filled up to the Zwisch `level`. */
export function LevelBars({level, barWidth = 6}) {
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={ZWISCH_LEVEL_LABELS[level]} style={[styles.bars, {gap: barWidth / 2}]}>
      {LEVELS.map((barLevel, index) => (
        <View
          key={barLevel}
          style={{
            width: barWidth,
            height: (barWidth * (5 + 2 * index)) / 3,
            borderRadius: barWidth / 2,
            backgroundColor: index <= LEVELS.indexOf(level) ? colors.brand : colors.chartNeutral,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({bars: {flexDirection: 'row', alignItems: 'flex-end'}});
