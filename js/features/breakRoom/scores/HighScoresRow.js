import {useApiQuery} from '../../../api/hooks';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {ListRow} from '../../../components/lists/ListRow';

/** Opens the leaderboards. With `gameId`, it also shows the user's rank in their program, if they have one. */
export function HighScoresRow({gameId}) {
  const openScreen = useOpenScreen();
  const {currentData} = useApiQuery('/scores/leaderboard', {query: {game: gameId, scope: 'program'}}, {skip: !gameId});
  const rank = currentData?.ownEntry?.rank;
  return (
    <ListRow
      leading={<Thumbnail icon="trophy-outline" tone="warning" />}
      title="High scores"
      subtitle={rank ? `You’re #${rank} in your program` : 'Top 20 in your program and overall'}
      onPress={() => openScreen('HighScores', {gameId})}
    />
  );
}
