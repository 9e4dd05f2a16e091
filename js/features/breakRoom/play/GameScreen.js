import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StatusBar} from 'react-native';
import {ThemeProvider, useTheme as usePaperTheme} from 'react-native-paper';
import {Button} from '../../../components/controls/Button';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/status/EmptyState';
import {DARK_THEME} from '../../../theme/theme';
import {findGame} from '../games';
import {useScoreSync} from '../scores/useScoreSync';
import {GameRound} from './GameRound';

/** A fundus is examined in the dark, so a game uses the dark theme whatever the system setting is. */
function DarkThemeProvider({children}) {
  const isFocused = useIsFocused();
  const {animation} = usePaperTheme();
  const theme = useMemo(() => ({...DARK_THEME, animation}), [animation]);
  return (
    <ThemeProvider theme={theme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}

export function GameScreen({navigation, route}) {
  const game = findGame(route.params.gameId);
  const [roundIndex, setRoundIndex] = useState(0);
  useScoreSync();

  if (!game) {
    return (
      <Screen title="Break room">
        <EmptyState icon="gamepad-variant-outline" title="Game not found" message="This link doesn’t lead to a game.">
          <Button label="See all games" onPress={() => navigation.replace('BreakRoom')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DarkThemeProvider>
      <GameRound
        key={`${game.id}:${roundIndex}`}
        game={game}
        initialPhase={roundIndex === 0 ? 'intro' : 'countdown'}
        onRestart={() => setRoundIndex(roundIndex + 1)}
      />
    </DarkThemeProvider>
  );
}
