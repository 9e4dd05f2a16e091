import {Path} from 'react-native-svg';
import {getAngle, getPolarPoint, interpolate, ORIGIN} from '../../../domain/games/geometry';
import {formatPolyline, formatPolylines, GradientCircle} from './shapes';
import {buildArtwork, MovingSprite, Sprite} from './Sprite';

export const FLUID_RADIUS = 44;
const FLUID_SCALE = {start: 0.4, end: 1};

// prettier-ignore
const FLUID_GRADIENT = [[0, '#f6dcc4', 0.3], [0.7, '#e9d9cd', 0.5], [0.93, '#f3ebe2', 0.72], [1, '#f3ebe2', 0]];

function listWavyArcPoints(radius, startAngle, spanAngle) {
  return Array.from({length: spanAngle / 5 + 1}, (_, step) =>
    getPolarPoint(ORIGIN, startAngle + step * 5, radius + 0.9 * Math.sin((step * Math.PI) / 4)),
  );
}

const SUBRETINAL_FLUID = buildArtwork(
  2 * FLUID_RADIUS,
  2 * FLUID_RADIUS,
  <>
    <GradientCircle radius={FLUID_RADIUS} stops={FLUID_GRADIENT} />
    <Path
      d={formatPolyline(listWavyArcPoints(FLUID_RADIUS - 3, 0, 360))}
      fill="none"
      stroke="#fff"
      strokeOpacity={0.5}
    />
    <Path
      d={formatPolylines(7, (index) => listWavyArcPoints(23 + (index % 3) * 6, index * 103, 55))}
      fill="none"
      stroke="#fff"
      strokeOpacity={0.35}
      strokeLinecap="round"
    />
  </>,
);

// The apex is at the bottom.
const HORSESHOE = buildArtwork(
  36,
  36,
  <>
    <Path
      d="M-12 -12C-17 2 -9 14 0 14C9 14 17 2 12 -12C9 -3 6 3 0 3C-6 3 -9 -3 -12 -12Z"
      fill="#650a0a"
      stroke="#ffd9bd"
      strokeWidth={1.1}
      strokeLinejoin="round"
    />
    <Path d="M-9 3C-6 11 6 11 9 3" fill="none" stroke="#a31812" strokeWidth={2.4} strokeLinecap="round" />
    <Path d="M-12 -12C-9 -3 -6 3 0 3C6 3 9 -3 12 -12C6 -7 -6 -7 -12 -12Z" fill="#ffe3cb" fillOpacity={0.6} />
  </>,
);

const getFluidPose = ({spreadFraction}) => ({scale: interpolate(FLUID_SCALE, spreadFraction)});
const getHorseshoePose = ({site}) => ({rotation: getAngle(site, ORIGIN) - 90});

/**
 * A horseshoe tear in its subretinal fluid, at the center of the parent sprite. `spreadFraction` is from 0 to 1.
 * `site` is its position in the eye, from which the apex points to the posterior pole.
 */
export function RetinalTear(tear) {
  return (
    <>
      <Sprite artwork={SUBRETINAL_FLUID} {...getFluidPose(tear)} />
      <Sprite artwork={HORSESHOE} {...getHorseshoePose(tear)} />
    </>
  );
}

/** A RetinalTear whose props in each frame are `selectTear(state)`, or hidden if that is falsy. */
export function MovingRetinalTear({selectTear}) {
  return (
    <>
      <MovingSprite artwork={SUBRETINAL_FLUID} selectItem={selectTear} getPose={getFluidPose} />
      <MovingSprite artwork={HORSESHOE} selectItem={selectTear} getPose={getHorseshoePose} />
    </>
  );
}
