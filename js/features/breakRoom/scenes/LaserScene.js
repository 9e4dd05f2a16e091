import {memo, useId} from 'react';
import {Circle} from 'react-native-svg';
import {EFFECT_TICKS} from '../../../domain/games/gameState';
import {subtractVectors} from '../../../domain/games/geometry';
import {getRingPoint, RING_RADIUS} from '../../../domain/games/laserRing';
import {getEyeOffset, getSpreadFraction} from '../../../domain/games/laserTear';
import {DARK_COLORS} from '../../../theme/tokens';
import {FUNDUS} from './fundusArtwork';
import {useGameSelector} from './GameLoopContext';
import {MovingRetinalTear, RetinalTear} from './RetinalTear';
import {Glow, GradientDefinition} from './shapes';
import {buildArtwork, MovingSprite, Sprite} from './Sprite';

// prettier-ignore
const SPOT_GRADIENT = [[0, '#fffdf2'], [0.55, '#fdefcf'], [0.75, '#f6d3a0'], [0.82, '#8f3a1a', 0.45], [1, '#8f3a1a', 0]];
const SPOT_RADIUS = 10;
// It holds the outermost spots, and the fluid of a detached tear.
const TEAR_SIZE = 144;

const RING = buildArtwork(
  TEAR_SIZE,
  TEAR_SIZE,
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
const GUIDE = buildArtwork(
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
const AIMING_BEAM = buildArtwork(
  24,
  24,
  <>
    <Glow radius={12} color="#ff1e1e" opacity={1} />
    <Circle r={3.5} fill="#ff3b30" stroke="#fff" strokeWidth={1.2} />
  </>,
);

const Spot = memo(({x, y, gradientId}) => <Circle cx={x} cy={y} r={SPOT_RADIUS} fill={`url(#${gradientId})`} />);

/** All spots share one drawing and one gradient, so that a shot adds only a circle. */
function Spots({tear}) {
  const gradientId = useId();
  const content = (
    <>
      <GradientDefinition id={gradientId} stops={SPOT_GRADIENT} />
      {tear?.spots.map((spot, index) => (
        <Spot key={index} x={spot.x - tear.x} y={spot.y - tear.y} gradientId={gradientId} />
      ))}
    </>
  );
  return <Sprite artwork={buildArtwork(TEAR_SIZE, TEAR_SIZE, content)} />;
}

function CurrentSpots({selectTear}) {
  return <Spots tear={useGameSelector((state) => selectTear(state)?.site)} />;
}

const selectOpenTear = ({tear, tick}) => ({site: tear, spreadFraction: getSpreadFraction(tear, tick), opacity: 1});

/** It fades out, while the fluid recedes from a sealed tear or spreads past the ring of a detached one. */
function selectClosedTear({closedTear: tear, tick}) {
  if (!tear) {
    return null;
  }
  const ageFraction = Math.min((tick - tear.closeTick) / EFFECT_TICKS, 1);
  const spreadFraction = getSpreadFraction(tear, tear.closeTick) * (tear.isSealed ? 1 - ageFraction : 1 + ageFraction);
  return {site: tear, spreadFraction, opacity: 1 - ageFraction ** 2};
}

const getRingPose = ({site, opacity}) => ({x: site.x, y: site.y, opacity});

/** Tears alternate between `slotIndex` 0 and 1, so a tear keeps its sprites when it closes. */
function RingedTear({slotIndex}) {
  const selectTear = (state) =>
    (state.sealedCount + state.detachedCount) % 2 === slotIndex ? selectOpenTear(state) : selectClosedTear(state);
  return (
    <MovingSprite artwork={RING} selectItem={selectTear} getPose={getRingPose}>
      <MovingRetinalTear selectTear={selectTear} />
      <CurrentSpots selectTear={selectTear} />
    </MovingSprite>
  );
}

const selectBeamPoint = (state) => state.beamPoint && subtractVectors(state.beamPoint, getEyeOffset(state));

export function LaserScene() {
  return (
    <MovingSprite artwork={FUNDUS} selectItem={getEyeOffset}>
      <RingedTear slotIndex={0} />
      <RingedTear slotIndex={1} />
      <MovingSprite testID="laser-guide" artwork={GUIDE} selectItem={(state) => state.tear.guidePoint} />
      <MovingSprite artwork={AIMING_BEAM} selectItem={selectBeamPoint} />
    </MovingSprite>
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
      <Sprite artwork={RING} {...PREVIEW_SITE}>
        <RetinalTear site={PREVIEW_SITE} spreadFraction={0.3} />
        <Spots tear={PREVIEW_TEAR} />
      </Sprite>
      <Sprite artwork={GUIDE} {...getRingPoint(PREVIEW_SITE, 312)} />
    </Sprite>
  );
}
