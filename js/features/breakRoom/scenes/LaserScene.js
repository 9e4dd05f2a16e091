import {memo} from 'react';
import {Circle} from 'react-native-svg';
import {EFFECT_TICKS} from '../../../domain/games/gameState';
import {getRingPoint, RING_RADIUS} from '../../../domain/games/laserRing';
import {getEyeOffset, getSpreadFraction} from '../../../domain/games/laserTear';
import {DARK_COLORS} from '../../../theme/tokens';
import {FUNDUS} from './fundusArtwork';
import {RetinalTear} from './RetinalTear';
import {Glow, GradientCircle} from './shapes';
import {createArtwork, Sprite} from './Sprite';

// prettier-ignore
const SPOT_GRADIENT = [[0, '#fffdf2'], [0.55, '#fdefcf'], [0.75, '#f6d3a0'], [0.82, '#8f3a1a', 0.45], [1, '#8f3a1a', 0]];
const RING_SIZE = 2 * RING_RADIUS + 4;

const SPOT = createArtwork(20, 20, <GradientCircle radius={10} stops={SPOT_GRADIENT} />);
const RING = createArtwork(
  RING_SIZE,
  RING_SIZE,
  <Circle
    r={RING_RADIUS}
    fill="none"
    stroke="#fff"
    strokeOpacity={0.6}
    strokeWidth={1.2}
    strokeDasharray="2 5"
    strokeLinecap="round"
  />,
);
const GUIDE = createArtwork(
  28,
  28,
  <>
    <Circle
      r={11}
      fill={DARK_COLORS.onPrimary}
      fillOpacity={0.3}
      stroke={DARK_COLORS.onPrimary}
      strokeOpacity={0.5}
      strokeWidth={5}
    />
    <Circle r={11} fill="none" stroke={DARK_COLORS.primary} strokeWidth={2.6} />
    <Circle r={1.8} fill={DARK_COLORS.primary} />
  </>,
);
const AIMING_BEAM = createArtwork(
  24,
  24,
  <>
    <Glow radius={12} color="#ff1e1e" opacity={1} />
    <Circle r={3.5} fill="#ff3b30" stroke="#fff" strokeWidth={1.2} />
  </>,
);

const Spots = memo(({tear}) =>
  tear.spots.map((spot, index) => <Sprite key={index} artwork={SPOT} x={spot.x - tear.x} y={spot.y - tear.y} />),
);

function RingedTear({tear, spreadFraction, opacity}) {
  return (
    <Sprite artwork={RING} x={tear.x} y={tear.y} opacity={opacity}>
      <RetinalTear site={tear} spreadFraction={spreadFraction} />
      <Spots tear={tear} />
    </Sprite>
  );
}

/** Fades out, while the fluid recedes from a sealed tear or spreads past the ring of a detached one. */
function ClosedTear({tear, tick}) {
  const ageFraction = (tick - tear.closeTick) / EFFECT_TICKS;
  const spreadFraction = getSpreadFraction(tear, tear.closeTick) * (tear.isSealed ? 1 - ageFraction : 1 + ageFraction);
  return ageFraction < 1 && <RingedTear tear={tear} spreadFraction={spreadFraction} opacity={1 - ageFraction ** 2} />;
}

export function LaserScene({state}) {
  const {tear, closedTear, beamAngle, tick} = state;
  return (
    <Sprite artwork={FUNDUS} {...getEyeOffset(state)}>
      {closedTear && <ClosedTear tear={closedTear} tick={tick} />}
      <RingedTear tear={tear} spreadFraction={getSpreadFraction(tear, tick)} />
      <Sprite testID="laser-guide" artwork={GUIDE} {...tear.guidePoint} />
      {beamAngle !== null && <Sprite artwork={AIMING_BEAM} {...getRingPoint(tear, beamAngle)} />}
    </Sprite>
  );
}

const PREVIEW_SITE = {x: 44, y: -68};
const PREVIEW_TEAR = {
  ...PREVIEW_SITE,
  spots: [20, 56, 92, 128, 164, 200, 236, 272].map((angle) => getRingPoint(PREVIEW_SITE, angle)),
};

export function LaserPreview() {
  return (
    <Sprite artwork={FUNDUS} x={-20} y={48}>
      <RingedTear tear={PREVIEW_TEAR} spreadFraction={0.3} />
      <Sprite artwork={GUIDE} {...getRingPoint(PREVIEW_SITE, 312)} />
    </Sprite>
  );
}
