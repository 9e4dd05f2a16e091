import {Circle, Ellipse, Path} from 'react-native-svg';
import {MAX_BREAK_COUNT, SEAL_TICKS} from '../../../domain/games/bubbleTamponade';
import {FUNDUS} from './fundusArtwork';
import {MovingRetinalTear, RetinalTear} from './RetinalTear';
import {buildSealArc, buildSealRing, SealProgress} from './SealRing';
import {Glow, GradientCircle} from './shapes';
import {buildArtwork, MovingSprite, Sprite} from './Sprite';

const BUBBLE_ARTWORK_RADIUS = 54;
const URGENT_SPREAD_FRACTION = 0.65;

// prettier-ignore
const BUBBLE_GRADIENT = [[0, '#fff', 0.1], [0.68, '#dffaff', 0.16], [0.84, '#3a120c', 0.28], [0.94, '#e9fdff', 0.6], [1, '#fff', 0.9]];

const BUBBLE = buildArtwork(
  2 * BUBBLE_ARTWORK_RADIUS,
  2 * BUBBLE_ARTWORK_RADIUS,
  <>
    <GradientCircle radius={BUBBLE_ARTWORK_RADIUS} stops={BUBBLE_GRADIENT} />
    <Glow x={-20} y={-24} radius={22} color="#fff" opacity={0.45} />
    <Ellipse cy={-35} rx={12} ry={5} transform="rotate(-38)" fill="#fff" fillOpacity={0.9} />
    <Circle cx={-35} cy={-10} r={2.4} fill="#fff" fillOpacity={0.8} />
    <Path
      d="M41 13A43 43 0 0 1 11 41.5"
      fill="none"
      stroke="#fff"
      strokeOpacity={0.5}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  </>,
);

const SEAL_TRACK = buildSealRing({stroke: '#fff', strokeOpacity: 0.7, strokeWidth: 1.2, strokeDasharray: '2 4.9'});
const URGENT_RING = buildSealRing({stroke: '#b3130c', strokeWidth: 3, strokeDasharray: '7 6.8'});

const getSpreadFraction = ({leakTicks, maxLeakTicks}) => leakTicks / maxLeakTicks;
const getUrgentRingPose = (item) => ({opacity: getSpreadFraction(item) > URGENT_SPREAD_FRACTION ? 1 : 0});
const getBubblePose = ({x, y, radius}) => ({x, y, scale: radius / BUBBLE_ARTWORK_RADIUS});

function RetinalBreak({index}) {
  const selectBreak = ({breaks}) => breaks[index];
  const selectTear = ({breaks}) =>
    breaks[index] && {site: breaks[index], spreadFraction: getSpreadFraction(breaks[index])};
  const selectSealFraction = ({breaks}) => breaks[index] && breaks[index].coveredTicks / SEAL_TICKS;
  return (
    <MovingSprite testID="retinal-break" artwork={SEAL_TRACK} selectItem={selectBreak}>
      <MovingRetinalTear selectTear={selectTear} />
      <MovingSprite artwork={URGENT_RING} selectItem={selectBreak} getPose={getUrgentRingPose} />
      <SealProgress selectFraction={selectSealFraction} />
    </MovingSprite>
  );
}

export function BubbleScene() {
  return (
    <>
      <Sprite artwork={FUNDUS} />
      {Array.from({length: MAX_BREAK_COUNT}, (_, index) => (
        <RetinalBreak key={index} index={index} />
      ))}
      <MovingSprite testID="bubble" artwork={BUBBLE} selectItem={(state) => state.bubble} getPose={getBubblePose} />
    </>
  );
}

const PREVIEW_SITE = {x: 16, y: -24};
const PREVIEW_ARC = buildSealArc(0.7);

export function BubblePreview() {
  return (
    <>
      <Sprite artwork={FUNDUS} x={4} y={66} />
      <Sprite artwork={SEAL_TRACK} {...PREVIEW_SITE}>
        <RetinalTear site={PREVIEW_SITE} spreadFraction={0} />
        <Sprite artwork={PREVIEW_ARC} />
      </Sprite>
      <Sprite artwork={BUBBLE} x={10} y={-22} />
      <Sprite artwork={BUBBLE} x={-54} y={-40} scale={0.2} />
      <Sprite artwork={BUBBLE} x={-56} y={-19} scale={0.13} />
    </>
  );
}
