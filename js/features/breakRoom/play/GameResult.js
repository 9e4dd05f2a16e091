import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {StatTile} from '../../../components/charts/StatTile';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {Card, RowGroup} from '../../../components/layout/Card';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {Grid, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Badge} from '../../../components/status/Badge';
import {Banner} from '../../../components/status/Banner';
import {formatNumber} from '../../../domain/text/formatting';
import {SPACING} from '../../../theme/tokens';
import {GamePreview} from '../scenes/EyeField';
import {ConsentPrompt} from '../scores/ConsentControls';
import {HighScoresRow} from '../scores/HighScoresRow';
import {PendingUploadBanner} from '../scores/PendingUploadBanner';
import {selectBestScore} from '../scores/scoreSelectors';

export function GameResult({game, result: {finalState, isNewBest, saveError}, onRetrySave, onPlayAgain}) {
  const bestScore = useSelector((state) => selectBestScore(state, game.id));
  const footer = (
    <Stack fill>
      <Button label="Play again" icon="replay" onPress={onPlayAgain} />
    </Stack>
  );
  return (
    <Screen title={game.title} isModal footer={footer}>
      {saveError && <Banner tone="error" message={saveError} action={{label: 'Retry', onPress: onRetrySave}} />}
      <Card style={styles.scoreCard}>
        <GradientBackground />
        <GamePreview game={game} size={112} />
        <Text
          variant="display"
          color="onGradient"
          role="heading"
          aria-level={2}
          aria-label={`Score: ${formatNumber(finalState.score)}`}>
          {formatNumber(finalState.score)}
        </Text>
        {isNewBest ? (
          <Badge tone="warning" icon="trophy" label="New personal best" />
        ) : (
          <Text color="onGradientMuted">
            {bestScore > 0 ? `Your best is ${formatNumber(bestScore)}` : 'No points this time'}
          </Text>
        )}
      </Card>
      <Grid columnCount={3}>
        {game.listResultCounts(finalState).map(({label, count}) => (
          <StatTile key={label} label={label} value={formatNumber(count)} />
        ))}
        <StatTile label="Top combo" value={`×${finalState.bestCombo}`} />
      </Grid>
      {bestScore > 0 && <ConsentPrompt />}
      <RowGroup>
        <HighScoresRow gameId={game.id} />
      </RowGroup>
      <PendingUploadBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreCard: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl, overflow: 'hidden'},
});
