import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {formatNumber} from '../../domain/text/formatting';
import {useIsTextLarge} from '../../theme/layout';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {GamePreview} from './scenes/EyeField';
import {selectBestScore} from './scores/scoreSelectors';

export function GameTile({game, onPress}) {
  const isWide = useIsWideLayout();
  const isStacked = useIsTextLarge() || isWide;
  const {width} = useWindowDimensions();
  const bestScore = useSelector((state) => selectBestScore(state, game.id));
  const bestLabel = bestScore > 0 ? `Best ${formatNumber(bestScore)}` : 'No score yet';
  const previewSize = Math.round(isWide ? Math.min(width * 0.18, 260) : Math.min(width * 0.3, 140));
  return (
    <Card onPress={onPress} style={[styles.tile, !isStacked && styles.row]}>
      <View style={[styles.illustration, isWide && styles.wideIllustration]}>
        <GradientBackground />
        <GamePreview game={game} size={previewSize} />
      </View>
      <Stack gap="xs" fill={!isWide} style={styles.details}>
        <Text variant="heading">{game.title}</Text>
        <Text variant="caption" color="textMuted" style={styles.instruction}>
          {game.instruction}
        </Text>
        <Row spread wrap gap="xs">
          <Badge label={bestLabel} tone={bestScore > 0 ? 'warning' : 'neutral'} />
          <Icon name="play-circle" size={36} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  illustration: {alignItems: 'center', justifyContent: 'center', padding: SPACING.md},
  wideIllustration: {paddingVertical: SPACING.xxl},
  details: {flexGrow: 1, minHeight: 144, padding: SPACING.lg, paddingBottom: SPACING.md},
  instruction: {flexGrow: 1},
});
