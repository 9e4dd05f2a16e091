import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {invalidateQueries} from '../../../api/queryCache';
import {PillGroup} from '../../../components/controls/Pill';
import {RowGroup} from '../../../components/layout/Card';
import {Columns} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {useIsWideLayout} from '../../../theme/theme';
import {findGame, GAMES} from '../games';
import {ConsentSwitch} from './ConsentControls';
import {GamePicker} from './GamePicker';
import {Leaderboard} from './Leaderboard';
import {PendingUploadBanner} from './PendingUploadBanner';
import {syncScores} from './scoreActions';
import {useScoreSync} from './useScoreSync';

const SCOPE_OPTIONS = [
  {value: 'program', label: 'My program'},
  {value: 'global', label: 'All programs'},
];

export function HighScoresScreen({navigation, route}) {
  const dispatch = useDispatch();
  const isWide = useIsWideLayout();
  const [scope, setScope] = useState('program');
  const gameId = (findGame(route.params?.gameId) ?? GAMES[0]).id;
  useScoreSync();

  const openGame = () => navigation.navigate('Game', {gameId});

  function refreshScores() {
    dispatch(invalidateQueries());
    return dispatch(syncScores());
  }

  return (
    <Screen title="High scores" width="full" onRefresh={refreshScores}>
      <GamePicker gameId={gameId} onChange={(id) => navigation.setParams({gameId: id})} />
      {isWide ? (
        <Columns>
          {SCOPE_OPTIONS.map(({value, label}) => (
            <Section key={value} title={label}>
              <Leaderboard gameId={gameId} scope={value} onPlay={openGame} />
            </Section>
          ))}
        </Columns>
      ) : (
        <>
          <PillGroup label="Board" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
          <Leaderboard gameId={gameId} scope={scope} onPlay={openGame} />
        </>
      )}
      <RowGroup>
        <ConsentSwitch />
      </RowGroup>
      <PendingUploadBanner />
    </Screen>
  );
}
