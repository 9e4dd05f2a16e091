import {View} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {Card, RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {formatNumber, joinDetails} from '../../../domain/text/formatting';
import {createStyleHook} from '../../../theme/theme';
import {RADII} from '../../../theme/tokens';

const LAST_HIGHLIGHTED_RANK = 3;

function LeaderboardRow({entry: {rank, displayName, programName, score, isOwn}}) {
  const styles = useStyles();
  const name = isOwn ? `${displayName} (you)` : displayName;
  const tone = rank <= LAST_HIGHLIGHTED_RANK ? 'warning' : 'neutral';
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(`Rank ${rank}`, name, programName, formatNumber(score))}
      style={isOwn && styles.ownRow}>
      <ListRow
        leading={
          <Thumbnail {...(rank === 1 ? {icon: 'trophy'} : {text: String(rank)})} tone={tone} style={styles.rank} />
        }
        title={name}
        subtitle={programName}
        subtitleLineCount={2}
        color={isOwn ? 'primary' : 'text'}
        trailing={
          <Text variant="heading" weight="bold">
            {formatNumber(score)}
          </Text>
        }
      />
    </View>
  );
}

function LeaderboardEntries({leaderboard: {items, ownEntry}, onPlay}) {
  if (items.length === 0) {
    return (
      <Card>
        <EmptyState isCompact icon="trophy-outline" title="No scores yet" message="First place is open.">
          <Button label="Play" icon="play" variant="outlined" onPress={onPlay} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {items.map((entry, index) => (
          <LeaderboardRow key={index} entry={entry} />
        ))}
      </RowGroup>
      {ownEntry && !items.some((entry) => entry.isOwn) && (
        <RowGroup>
          <LeaderboardRow entry={ownEntry} />
        </RowGroup>
      )}
    </>
  );
}

/** `scope` is 'program' or 'global'. */
export function Leaderboard({gameId, scope, onPlay}) {
  const query = useApiQuery('/scores/leaderboard', {query: {game: gameId, scope}});
  return (
    <QueryContent isErrorCompact query={query}>
      {(leaderboard) => <LeaderboardEntries leaderboard={leaderboard} onPlay={onPlay} />}
    </QueryContent>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  ownRow: {backgroundColor: colors.selectedBackground},
  rank: {borderRadius: RADII.pill},
}));
