import {Circle, G, Path} from 'react-native-svg';
import {buildBranch, DISC, MACULA, VESSELS} from '../../../domain/games/fundus';
import {FIELD_RADIUS, getAngle, getDistance, getPolarPoint, ORIGIN} from '../../../domain/games/geometry';
import {generateRandomValues} from '../../../domain/games/random';
import {formatPolyline, formatPolylines, Glow, GradientCircle} from './shapes';
import {buildArtwork} from './Sprite';

// Larger than the field, so that no edge shows when the eye drifts.
const FUNDUS_RADIUS = 202;
const CHOROIDAL_VESSEL_COUNT = 110;
const SMALL_BRANCH_FRACTIONS = [0.27, 0.41, 0.54, 0.68, 0.8];

const {values: NOISE} = generateRandomValues(20_270_114, 2 * CHOROIDAL_VESSEL_COUNT);

// These are decoration: they are too thin for the laser to hit. The center of the macula is avascular.
const SMALL_BRANCHES = VESSELS.flatMap((vessel, vesselIndex) =>
  SMALL_BRANCH_FRACTIONS.map((fraction, index) => {
    const noise = NOISE[vesselIndex * SMALL_BRANCH_FRACTIONS.length + index];
    const side = (vesselIndex + index) % 2 === 0 ? 1 : -1;
    return buildBranch(vessel, [fraction + noise * 0.06, side * (34 + noise * 26), 24 + noise * 22], 0.5);
  }),
).filter(({points}) => points.every((point) => getDistance(point, MACULA) > MACULA.radius / 2));

const CHOROID_PATH = formatPolylines(CHOROIDAL_VESSEL_COUNT, (index) => {
  const startDistance = 50 + NOISE[2 * index] * 110;
  const phase = NOISE[2 * index + 1] * 2 * Math.PI;
  return Array.from({length: 10}, (_, step) => {
    const angle = (index * 360) / CHOROIDAL_VESSEL_COUNT + 2.2 * Math.sin(phase + step * 0.7) + step * Math.cos(phase);
    return getPolarPoint(ORIGIN, angle, startDistance + step * 7);
  });
});

function formatVesselOutline({points}) {
  const listWallPoints = (normalAngle) =>
    points.map((point, index) => {
      const heading = getAngle(points[index - 1] ?? point, points[index + 1] ?? point);
      return getPolarPoint(point, heading + normalAngle, point.width / 2);
    });
  return `${formatPolyline([...listWallPoints(90), ...listWallPoints(-90).reverse()])}Z`;
}

function VesselTree({type, color}) {
  const formatOutlines = (vessels) =>
    vessels
      .filter((vessel) => vessel.type === type)
      .map(formatVesselOutline)
      .join('');
  return (
    <G fill={color}>
      <Path d={formatOutlines(SMALL_BRANCHES)} fillOpacity={0.55} />
      <Path d={formatOutlines(VESSELS)} />
    </G>
  );
}

const LIGHT_REFLEX_PATH = VESSELS.filter(({points}) => points[0].width >= 3)
  .map(({points}) => formatPolyline(points.filter(({width}) => width > 2)))
  .join('');

// prettier-ignore
const GRADIENTS = {
  retina: [[0, '#ea7f3e'], [0.4, '#dc642e'], [0.72, '#c04722'], [1, '#8f2b16']],
  macula: [[0, '#6a1a0c', 0.92], [0.3, '#7f2410', 0.72], [0.68, '#9c3515', 0.34], [1, '#9c3515', 0]],
  disc: [[0, '#fff6d2'], [0.36, '#ffedb8'], [0.5, '#ffd08a'], [0.86, '#fdbb74'], [1, '#f59a55', 0.4]],
  vignette: [[0.72, '#2a0704', 0], [0.9, '#2a0704', 0.3], [1, '#1a0402', 0.82]],
};

export const FUNDUS = buildArtwork(
  2 * FUNDUS_RADIUS,
  2 * FUNDUS_RADIUS,
  <>
    <GradientCircle radius={FUNDUS_RADIUS} stops={GRADIENTS.retina} />
    <G fill="none" stroke="#ffa35e" strokeLinecap="round" strokeLinejoin="round">
      <Path d={CHOROID_PATH} strokeWidth={6} strokeOpacity={0.045} />
      <Path d={CHOROID_PATH} strokeWidth={2.6} strokeOpacity={0.06} />
    </G>
    <GradientCircle {...MACULA} radius={MACULA.radius * 1.4} stops={GRADIENTS.macula} />
    <Circle cx={MACULA.x} cy={MACULA.y} r={1} fill="#ffe9c4" fillOpacity={0.8} />
    <Glow {...DISC} radius={DISC.radius * 3} color="#ffc27a" opacity={0.45} />
    <GradientCircle {...DISC} radius={DISC.radius + 1} stops={GRADIENTS.disc} />
    <VesselTree type="vein" color="#7c1313" />
    <VesselTree type="artery" color="#ad2018" />
    <Path d={LIGHT_REFLEX_PATH} fill="none" stroke="#ffb48a" strokeWidth={0.5} strokeOpacity={0.4} />
  </>,
);

const VIGNETTE_RADIUS = FIELD_RADIUS + 2;

export const VIGNETTE = buildArtwork(
  2 * VIGNETTE_RADIUS,
  2 * VIGNETTE_RADIUS,
  <GradientCircle radius={VIGNETTE_RADIUS} stops={GRADIENTS.vignette} />,
);
