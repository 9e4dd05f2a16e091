import {useDispatch} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {GAMES} from './games';
import {GameTile} from './GameTile';
import {ConsentSwitch} from './scores/ConsentControls';
import {HighScoresRow} from './scores/HighScoresRow';
import {PendingUploadBanner} from './scores/PendingUploadBanner';
import {syncScores} from './scores/scoreActions';
import {useScoreSync} from './scores/useScoreSync';

export function BreakRoomScreen() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  useScoreSync();

  return (
    <Screen title="Break room" width="full" onRefresh={() => dispatch(syncScores())}>
      <Columns>
        {GAMES.map((game) => (
          <GameTile key={game.id} game={game} onPress={() => openScreen('Game', {gameId: game.id})} />
        ))}
      </Columns>
      <RowGroup>
        <HighScoresRow />
        <ConsentSwitch />
      </RowGroup>
      <PendingUploadBanner />
    </Screen>
  );
}
