import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card, RowGroup} from '../../../components/Card';
import {GradientBackground} from '../../../components/GradientBackground';
import {Grid, Stack} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../domain/formatting';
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
