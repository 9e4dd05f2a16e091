import {Circle, G, Path} from 'react-native-svg';
import {FIELD_RADIUS} from '../../../domain/games/geometry';
import {generateRandomValues} from '../../../domain/games/random';
import {FUNDUS} from './fundusArtwork';
import {formatPolyline, formatPolylines, Glow, GradientCircle} from './shapes';
import {buildArtwork} from './Sprite';

// prettier-ignore
const HAZE_GRADIENT = [[0, '#8a3416', 0.55], [0.6, '#551a10', 0.68], [1, '#260a08', 0.85]];

/** The fundus, dim behind the vitreous that is in focus. */
export const VITREOUS = buildArtwork(
  FUNDUS.width,
  FUNDUS.height,
  <>
    {FUNDUS.content}
    <GradientCircle radius={FUNDUS.width / 2} stops={HAZE_GRADIENT} />
  </>,
);

export const CELL_PATTERN_WIDTH = 2 * FIELD_RADIUS;
const CELL_COUNT = 36;
const {values: CELL_NOISE} = generateRandomValues(19_851_985, 2 * CELL_COUNT);

const CELL_PATH = formatPolylines(2 * CELL_COUNT, (index) => {
  const x = (CELL_NOISE[index % CELL_COUNT] - Math.floor(index / CELL_COUNT)) * CELL_PATTERN_WIDTH;
  const y = (CELL_NOISE[CELL_COUNT + (index % CELL_COUNT)] - 0.5) * CELL_PATTERN_WIDTH;
  return [
    {x, y},
    {x: x + 0.5, y},
  ];
});

/** Two copies of a pattern of vitreous cells, side by side, so that it can scroll without a seam. */
export const CELLS = buildArtwork(
  2 * CELL_PATTERN_WIDTH,
  CELL_PATTERN_WIDTH,
  <Path d={CELL_PATH} stroke="#ffe7cf" strokeOpacity={0.35} strokeWidth={1.8} strokeLinecap="round" />,
);

export const STRAND_LENGTH = 240;
const STRAND_STEP_COUNT = 60;
const FIBER_COUNT = 9;

/** Returns the points of a line along a strand. `getPosition(distance)` is from -1, the left edge, to 1. */
function listStrandPoints(getPosition) {
  return Array.from({length: STRAND_STEP_COUNT + 1}, (_, step) => {
    const distance = (step / STRAND_STEP_COUNT) ** 1.6 * STRAND_LENGTH;
    const halfWidth = 12 * Math.sqrt(1 - Math.exp(-distance / 7)) + 20 * (distance / STRAND_LENGTH) ** 2;
    return {x: halfWidth * getPosition(distance) + 2.5 * Math.sin(distance / 15), y: distance - STRAND_LENGTH / 2};
  });
}

const formatFibers = (phase) =>
  formatPolylines(FIBER_COUNT, (index) =>
    listStrandPoints((distance) => 0.92 * Math.sin(distance / (24 + index * 3) + index * 2.1 + phase)),
  );

/** A bundle of collagen fibers with its free end at the top. */
export const STRAND = buildArtwork(
  72,
  STRAND_LENGTH,
  <G strokeLinecap="round" strokeLinejoin="round">
    <Path
      d={formatPolyline([...listStrandPoints(() => -1).reverse(), ...listStrandPoints(() => 1)])}
      fill="#e8f6f4"
      fillOpacity={0.28}
      stroke="#f2fffd"
      strokeOpacity={0.5}
      strokeWidth={0.9}
    />
    <Path d={formatFibers(1)} fill="none" stroke="#d9f3f0" strokeOpacity={0.16} strokeWidth={3} />
    <Path d={formatFibers(0)} fill="none" stroke="#fff" strokeOpacity={0.7} strokeWidth={0.7} />
  </G>,
);

const WEISS_RING_PATH = 'M-9 -2C-9 -8 -3 -10 2 -9C8 -8 10 -3 9 2C8 8 2 10 -3 8.5C-7 7 -9 3 -9 -2Z';

/** A Weiss ring with wisps of collagen. */
export const FLOATER = buildArtwork(
  52,
  52,
  <>
    <Glow radius={25} color="#bff5f0" opacity={0.5} />
    <G fill="none" strokeLinecap="round">
      <Path
        d="M-7 -6Q-13 -8 -13 -15M3 -9Q3 -14 8 -16M9 3Q14 2 17 7M-6 7Q-11 9 -16 7M2 9Q4 13 2 16"
        stroke="#f4fffd"
        strokeOpacity={0.7}
        strokeWidth={1.4}
      />
      <Path d={WEISS_RING_PATH} stroke="#2b1410" strokeOpacity={0.6} strokeWidth={6.5} />
      <Path d={WEISS_RING_PATH} stroke="#f4fffd" strokeWidth={3.8} />
    </G>
    <Circle cx={6.5} cy={-6} r={3.2} fill="#f4fffd" />
    <Circle cx={-4} cy={8} r={2.7} fill="#f4fffd" />
  </>,
);

export const ASTEROID = buildArtwork(
  32,
  32,
  <>
    <Glow radius={16} color="#ffd45e" opacity={0.7} />
    <Path d="M0 -12L2 -2L12 0L2 2L0 12L-2 2L-12 0L-2 -2Z" fill="#fff3c4" />
    <Circle r={5} fill="#ffd45e" />
    <Circle cx={-1.5} cy={-1.5} r={1.8} fill="#fff" />
  </>,
);
