import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {clamp} from '../../../domain/games/geometry';
import {DARK_COLORS} from '../../../theme/tokens';
import {FLUID_RADIUS} from './RetinalTear';
import {buildArtwork, FieldScaleContext, MovingSprite} from './Sprite';

const RING_RADIUS = 22;
// A ring is the parent sprite of its tear.
const RING_SIZE = 2 * FLUID_RADIUS;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export const buildSealRing = (strokeProps) =>
  buildArtwork(RING_SIZE, RING_SIZE, <Circle r={RING_RADIUS} fill="none" strokeLinecap="round" {...strokeProps} />);

/** Returns an arc that covers `fraction` of the ring, clockwise from 12 o'clock. */
export const buildSealArc = (fraction) =>
  buildSealRing({
    stroke: DARK_COLORS.primary,
    strokeWidth: 4.5,
    strokeLinecap: 'butt',
    strokeDasharray: `${fraction * RING_LENGTH} ${RING_LENGTH}`,
    transform: 'rotate(-90)',
  });

const HALF_ARC = buildSealArc(0.5);

/** The half of the ring that starts at `startAngle`: 0 for the right half and 180 for the left. */
function HalfProgress({startAngle, selectFraction}) {
  const size = RING_SIZE * useContext(FieldScaleContext);
  const left = startAngle === 0 ? size / 2 : 0;
  const getPose = (fraction) => ({rotation: clamp(fraction * 360, startAngle, startAngle + 180) - 180});
  return (
    <View style={[styles.clip, {left, width: size / 2, height: size}]}>
      <View style={{left: -left, width: size, height: size}}>
        <MovingSprite artwork={HALF_ARC} selectItem={selectFraction} getPose={getPose} />
      </View>
    </View>
  );
}

/** Fills its parent ring to `selectFraction(state)`. An arc rotates into each half, so that no frame draws SVG. */
export function SealProgress({selectFraction}) {
  return [0, 180].map((angle) => <HalfProgress key={angle} startAngle={angle} selectFraction={selectFraction} />);
}

const styles = StyleSheet.create({clip: {position: 'absolute', top: 0, overflow: 'hidden'}});
