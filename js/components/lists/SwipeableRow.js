import {useEffect, useRef, useState} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme';
import {SPACING, TONES} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {useTransitionTo} from '../hooks/useTransitionTo';

const ACTION_WIDTH = 76;
// A drag that leaves this range horizontally is a swipe, and one that leaves it vertically first scrolls the list.
const DRAG_SLOP = [-12, 12];
// A released row settles on the side that it would reach in this time.
const PROJECTION_SECONDS = 0.1;
const SETTLE_DURATION_MS = 160;

function SwipeAction({label, icon, tone, onPress}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.action, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
      <Text variant="small" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A row that a swipe to the left opens, to reveal `actions`, which are `{label, icon, tone, onPress}`.
 * Each action must also be reachable without the gesture. The list holds `isOpen`, so that only one row is open.
 * `children(isSwiped)` must ignore presses while `isSwiped`, because a browser ends a mouse drag with a click.
 */
export function SwipeableRow({actions, isOpen, isEnabled, testID, onChangeOpen, children}) {
  const {colors} = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const animateTo = useTransitionTo(offset, SETTLE_DURATION_MS);
  const startOffsetRef = useRef(0);
  // 'closed', 'dragged' or 'released'. A closed row does not render its actions.
  const [phase, setPhase] = useState('closed');
  const openOffset = -ACTION_WIDTH * actions.length;
  const restingOffset = isOpen && phase !== 'closed' ? openOffset : 0;

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    activeOffsetX: DRAG_SLOP,
    failOffsetY: DRAG_SLOP,
    onActivate() {
      startOffsetRef.current = restingOffset;
      setPhase('dragged');
    },
    onUpdate({translationX}) {
      offset.setValue(Math.min(Math.max(startOffsetRef.current + translationX, openOffset), 0));
    },
    onDeactivate({translationX, velocityX}) {
      onChangeOpen(startOffsetRef.current + translationX + velocityX * PROJECTION_SECONDS < openOffset / 2);
      setPhase('released');
    },
  });

  useEffect(() => {
    if (phase === 'released') {
      // A new drag also ends the transition.
      const removeActions = () => setPhase((current) => (current === 'released' ? 'closed' : current));
      animateTo(restingOffset, restingOffset === 0 ? removeActions : undefined);
    }
  }, [phase, restingOffset, animateTo]);

  function runAction(action) {
    onChangeOpen(false);
    action.onPress();
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {phase !== 'closed' && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <SwipeAction key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
          </View>
        )}
        <Animated.View style={{backgroundColor: colors.surface, transform: [{translateX: offset}]}}>
          {children(phase !== 'closed')}
          {phase !== 'closed' && (
            <Pressable
              // A drag replaces the element, so that it does not receive the click that ends the drag.
              key={phase}
              role="button"
              aria-label="Hide actions"
              onPress={() => onChangeOpen(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actions: {position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row'},
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
});
