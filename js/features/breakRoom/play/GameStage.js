import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../../components/content/Text';
import {RADII, SPACING} from '../../../theme/tokens';
import {EyeField} from '../scenes/EyeField';
import {GameLoopContext} from '../scenes/GameLoopContext';
import {HitEffects} from '../scenes/HitEffects';
import {createKeyHandlers, createTouchHandlers} from './inputHandlers';
import {StatusPanel} from './StatusPanel';
import {useGameLoop} from './useGameLoop';

const INSTRUCTION_HEIGHT = 56;
// Most of the spare height is below the eye, where a thumb covers nothing.
const SPARE_HEIGHT_FRACTION_ABOVE = 0.15;

function getFieldLayout({width, height}) {
  const availableHeight = Math.max(0, height - INSTRUCTION_HEIGHT);
  const size = Math.floor(Math.min(width, availableHeight));
  return {
    size,
    left: Math.round((width - size) / 2),
    top: Math.round((availableHeight - size) * SPARE_HEIGHT_FRACTION_ABOVE),
  };
}

/** The score and the eye of one round. `message` is centered on the eye, and `children` cover the stage. */
export function GameStage({game, isRunning, isPanelOpen, onGameOver, message, children}) {
  const insets = useSafeAreaInsets();
  const surfaceRef = useRef(null);
  const [field, setField] = useState({size: 0, left: 0, top: 0});
  const {loop, sendInput} = useGameLoop(game.rules, isRunning, onGameOver);
  const inputHandlers = useMemo(
    () => ({...createTouchHandlers(field, sendInput), ...createKeyHandlers(sendInput)}),
    [field, sendInput],
  );

  useEffect(() => {
    if (isRunning) {
      surfaceRef.current.focus();
    }
  }, [isRunning]);

  return (
    <GameLoopContext value={loop}>
      <StatusPanel />
      <View style={[styles.stage, {marginBottom: insets.bottom}]}>
        <View
          {...inputHandlers}
          ref={surfaceRef}
          accessible
          role="application"
          aria-label={game.instruction}
          tabIndex={isRunning ? 0 : -1}
          onLayout={({nativeEvent}) => setField(getFieldLayout(nativeEvent.layout))}
          style={[styles.surface, {paddingTop: field.top}]}>
          <View>
            <EyeField size={field.size} overlay={<HitEffects />}>
              <game.Scene />
            </EyeField>
            {message}
          </View>
          <Text color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {!isPanelOpen && game.instruction}
          </Text>
        </View>
        {children}
      </View>
    </GameLoopContext>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, marginHorizontal: -SPACING.sm},
  surface: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: SPACING.lg,
    borderRadius: RADII.card,
    // A touch's location is relative to its target, so no child may become the target.
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
  },
});
