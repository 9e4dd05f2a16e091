import {memo} from 'react';
import {Circle, Ellipse, Path} from 'react-native-svg';
import {SEAL_TICKS} from '../../../domain/games/bubbleTamponade';
import {DARK_COLORS} from '../../../theme/tokens';
import {FUNDUS} from './fundusArtwork';
import {RetinalTear} from './RetinalTear';
import {Glow, GradientCircle} from './shapes';
import {createArtwork, Sprite} from './Sprite';

const BUBBLE_ARTWORK_RADIUS = 54;
const SEAL_RING_RADIUS = 22;
const SEAL_RING_SIZE = 2 * SEAL_RING_RADIUS + 8;
const SEAL_RING_LENGTH = 2 * Math.PI * SEAL_RING_RADIUS;
const URGENT_SPREAD_FRACTION = 0.65;

// prettier-ignore
const BUBBLE_GRADIENT = [[0, '#fff', 0.1], [0.68, '#dffaff', 0.16], [0.84, '#3a120c', 0.28], [0.94, '#e9fdff', 0.6], [1, '#fff', 0.9]];

const BUBBLE = createArtwork(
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

const createSealRing = (strokeProps) =>
  createArtwork(
    SEAL_RING_SIZE,
    SEAL_RING_SIZE,
    <Circle r={SEAL_RING_RADIUS} fill="none" strokeLinecap="round" {...strokeProps} />,
  );

const SEAL_TRACK = createSealRing({stroke: '#fff', strokeOpacity: 0.7, strokeWidth: 1.2, strokeDasharray: '2 4.9'});
const URGENT_RING = createSealRing({stroke: '#b3130c', strokeWidth: 3, strokeDasharray: '7 6.8'});

const SealProgress = memo(({fraction}) => {
  const strokeDasharray = `${fraction * SEAL_RING_LENGTH} ${SEAL_RING_LENGTH}`;
  return (
    <Sprite artwork={createSealRing({stroke: DARK_COLORS.primary, strokeWidth: 4.5, strokeDasharray})} rotation={-90} />
  );
});

function RetinalBreak({site, spreadFraction, sealFraction}) {
  return (
    <Sprite testID="retinal-break" artwork={SEAL_TRACK} x={site.x} y={site.y}>
      <RetinalTear site={site} spreadFraction={spreadFraction} />
      {spreadFraction > URGENT_SPREAD_FRACTION && <Sprite artwork={URGENT_RING} />}
      {sealFraction > 0 && <SealProgress fraction={sealFraction} />}
    </Sprite>
  );
}

export function BubbleScene({state: {bubble, breaks}}) {
  return (
    <>
      <Sprite artwork={FUNDUS} />
      {breaks.map((item) => (
        <RetinalBreak
          key={item.openTick}
          site={item}
          spreadFraction={item.leakTicks / item.maxLeakTicks}
          sealFraction={item.coveredTicks / SEAL_TICKS}
        />
      ))}
      <Sprite
        testID="bubble"
        artwork={BUBBLE}
        x={bubble.x}
        y={bubble.y}
        scale={bubble.radius / BUBBLE_ARTWORK_RADIUS}
      />
    </>
  );
}

export function BubblePreview() {
  return (
    <>
      <Sprite artwork={FUNDUS} x={4} y={66} />
      <RetinalBreak site={{x: 16, y: -24}} spreadFraction={0} sealFraction={0.7} />
      <Sprite artwork={BUBBLE} x={10} y={-22} />
      <Sprite artwork={BUBBLE} x={-54} y={-40} scale={0.2} />
      <Sprite artwork={BUBBLE} x={-56} y={-19} scale={0.13} />
    </>
  );
}
