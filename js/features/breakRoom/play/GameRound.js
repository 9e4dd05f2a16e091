import {IconButton} from '../../../components/controls/Button';
import {Screen} from '../../../components/layout/Screen';
import {GameResult} from './GameResult';
import {GameStage} from './GameStage';
import {Countdown, EndMessage, IntroOverlay, PauseOverlay} from './StageOverlays';
import {isPausable, useGamePhase} from './useGamePhase';
import {useGameResult} from './useGameResult';

export function GameRound({game, initialPhase, onRestart}) {
  const {phase, setPhase, pauseGame} = useGamePhase(initialPhase);
  const [result, saveResult] = useGameResult(game.id);

  const startCountdown = () => setPhase('countdown');

  function endGame(finalState) {
    setPhase('ended');
    saveResult(finalState);
  }

  if (phase === 'result') {
    return (
      <GameResult
        game={game}
        result={result}
        onRetrySave={() => saveResult(result.finalState)}
        onPlayAgain={onRestart}
      />
    );
  }
  const messages = {
    countdown: <Countdown onFinish={() => setPhase('playing')} />,
    ended: <EndMessage onFinish={() => setPhase('result')} />,
  };
  return (
    <Screen
      title={game.title}
      isModal
      isScrollable={false}
      actions={<IconButton label="Pause" icon="pause" isDisabled={!isPausable(phase)} onPress={pauseGame} />}>
      <GameStage
        game={game}
        isRunning={phase === 'playing'}
        isPanelOpen={phase === 'intro' || phase === 'paused'}
        onGameOver={endGame}
        message={messages[phase]}>
        {phase === 'intro' && <IntroOverlay tips={game.tips} onStart={startCountdown} />}
        {phase === 'paused' && <PauseOverlay onResume={startCountdown} onRestart={onRestart} />}
      </GameStage>
    </Screen>
  );
}
