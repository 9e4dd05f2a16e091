import {memo, useEffect, useState} from 'react';
import {Circle, Path, Text as SvgText} from 'react-native-svg';
import {COLLISION_PENALTY_SECONDS} from '../../../domain/games/floaterFlap';
import {EFFECT_TICKS} from '../../../domain/games/gameState';
import {clamp, FIELD_RADIUS, getPolarPoint, ORIGIN} from '../../../domain/games/geometry';
import {useServices} from '../../../state/services';
import {useIsMotionReduced} from '../../../theme/theme';
import {FONTS} from '../../../theme/tokens';
import {useGameSelector} from './GameLoopContext';
import {formatPolylines, Glow} from './shapes';
import {buildArtwork, MovingSprite} from './Sprite';

// A further effect replaces the oldest one.
const SLOT_COUNT = 5;
const BURST_SIZE = 100;
const BURST_DURATION_FRACTION = 0.5;
const LABEL_OFFSET = 22;
const LABEL_RISE = 20;
const MIN_LABEL_Y = -FIELD_RADIUS + LABEL_RISE;
const CHARACTER_WIDTH_RATIO = 0.72;

function buildBurst(color) {
  const rayPath = formatPolylines(12, (index) =>
    [41, 48].map((distance) => getPolarPoint(ORIGIN, index * 30, distance)),
  );
  return buildArtwork(
    BURST_SIZE,
    BURST_SIZE,
    <>
      <Glow radius={36} color={color} opacity={0.7} />
      <Circle r={35} fill="none" stroke={color} strokeWidth={3} />
      <Path d={rayPath} stroke={color} strokeWidth={3} strokeLinecap="round" />
    </>,
  );
}

const FISH_EGGS = buildArtwork(
  BURST_SIZE,
  BURST_SIZE,
  [7, 4, 6, 3, 8, 5, 4, 6].map((radius, index) => {
    const {x, y} = getPolarPoint(ORIGIN, index * 45, 46 - radius);
    return <Circle key={index} cx={x} cy={y} r={radius} fill="#fff" fillOpacity={0.25} stroke="#fff" />;
  }),
);

const SUCCESS = {burst: buildBurst('#8ff0e6'), burstScale: 1.3, color: '#c9fff8', fontSize: 19, haptic: 'success'};
const BONUS = {burst: buildBurst('#ffd45e'), burstScale: 0.55, color: '#ffe49a', fontSize: 14, haptic: 'impact'};
const WARNING = {...BONUS, burstScale: 0.35, haptic: 'selection'};
const PENALTY = {burst: buildBurst('#ff3b30'), burstScale: 0.9, color: '#ffd2cc', fontSize: 17, haptic: 'error'};

/** The appearance and the haptic effect of each event type that the rules record. */
const EFFECT_STYLES = {
  // A rising label would cover the guide to the next spot.
  spot: {
    burst: buildBurst('#9dff8a'),
    burstScale: 0.45,
    color: '#ffffff',
    fontSize: 11,
    isLabelFixed: true,
    haptic: 'impact',
  },
  crowded: {...WARNING, text: 'Too close'},
  wide: {...WARNING, text: 'Too far apart'},
  offRing: {...WARNING, text: 'Off the ring'},
  vessel: {...PENALTY, text: 'Vessel!'},
  disc: {...PENALTY, text: 'Disc!'},
  macula: {...PENALTY, text: 'Macula!'},
  sealed: {...SUCCESS, text: 'Sealed'},
  detached: {...PENALTY, burstScale: 1.4, text: 'Detached'},
  cleared: {...SUCCESS, burstScale: 0.6, haptic: 'impact'},
  asteroid: BONUS,
  collision: {...PENALTY, text: `Snag! −${COLLISION_PENALTY_SECONDS} s`},
  steadySeal: {...SUCCESS, text: 'Steady'},
  saccade: {...WARNING, burstScale: 2, fontSize: 19, text: 'Saccade!'},
  fishEggs: {...PENALTY, burst: FISH_EGGS, burstScale: 1.7, text: 'Fish eggs!'},
};

function buildLabel(type, points) {
  const {text, color, fontSize} = EFFECT_STYLES[type];
  const signedPoints = points !== 0 && `${points > 0 ? '+' : '−'}${Math.abs(points)}`;
  const label = [text, signedPoints].filter(Boolean).join(' ');
  const textProps = {y: fontSize / 3, fontSize, fontFamily: FONTS.bold, textAnchor: 'middle'};
  return buildArtwork(
    (label.length + 1) * fontSize * CHARACTER_WIDTH_RATIO,
    2 * fontSize,
    <>
      <SvgText {...textProps} stroke="#2a0704" strokeOpacity={0.85} strokeWidth={4} strokeLinejoin="round">
        {label}
      </SvgText>
      <SvgText {...textProps} fill={color}>
        {label}
      </SvgText>
    </>,
  );
}

const findEffect = (state, slotIndex) => state.effects.findLast((effect) => effect.id % SLOT_COUNT === slotIndex);

const HitEffect = memo(({slotIndex, type, points}) => {
  const isMotionReduced = useIsMotionReduced();
  const {burst, burstScale, isLabelFixed} = EFFECT_STYLES[type];
  const label = buildLabel(type, points);
  const maxLabelX = FIELD_RADIUS - label.width / 2;

  function selectProgress(state) {
    const effect = findEffect(state, slotIndex);
    if (!effect) {
      return null;
    }
    const ageFraction = (state.tick - effect.tick) / EFFECT_TICKS;
    return {x: effect.x, y: effect.y, ageFraction, motionFraction: isMotionReduced ? 1 : 1 - (1 - ageFraction) ** 5};
  }

  const getBurstPose = ({x, y, ageFraction, motionFraction}) => ({
    x,
    y,
    scale: burstScale * (0.3 + 0.7 * motionFraction),
    opacity: Math.max(1 - ageFraction / BURST_DURATION_FRACTION, 0),
  });

  const getLabelPose = ({x, y, ageFraction, motionFraction}) => ({
    x: clamp(x, -maxLabelX, maxLabelX),
    y: isLabelFixed ? y : Math.max(MIN_LABEL_Y, y - LABEL_OFFSET) - LABEL_RISE * motionFraction,
    opacity: 1 - ageFraction ** 4,
  });

  return (
    <>
      <MovingSprite artwork={burst} selectItem={selectProgress} getPose={getBurstPose} />
      <MovingSprite artwork={label} selectItem={selectProgress} getPose={getLabelPose} />
    </>
  );
});

/** Keeps the sprites of its latest effect mounted, because the next effect often has the same drawing. */
function EffectSlot({slotIndex}) {
  const activeEffect = useGameSelector((state) => findEffect(state, slotIndex));
  const [effect, setEffect] = useState(null);
  if (activeEffect && activeEffect !== effect) {
    setEffect(activeEffect);
  }

  const {haptics} = useServices();
  useEffect(() => {
    if (effect) {
      haptics.playEffect(EFFECT_STYLES[effect.type].haptic);
    }
  }, [haptics, effect]);

  return effect && <HitEffect slotIndex={slotIndex} type={effect.type} points={effect.points} />;
}

export function HitEffects() {
  return Array.from({length: SLOT_COUNT}, (_, slotIndex) => <EffectSlot key={slotIndex} slotIndex={slotIndex} />);
}
