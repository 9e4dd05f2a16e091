import {isImmune, MAX_ITEM_COUNT} from '../../../domain/games/floaterFlap';
import {ASTEROID, CELL_PATTERN_WIDTH, CELLS, FLOATER, STRAND, STRAND_LENGTH, VITREOUS} from './floaterArtwork';
import {MovingSprite, Sprite} from './Sprite';

const CELL_UNITS_PER_TICK = 0.6;
const TILT_DEGREES_PER_VELOCITY = 0.11;
const IMMUNE_OPACITY = 0.55;

/** `direction` is -1 for the strand above the gap and 1 for the strand below it. */
const getStrandPose = ({x, y, height, isTouched}, direction) => ({
  x,
  y: y + (direction * (height + STRAND_LENGTH)) / 2,
  rotation: direction < 0 ? 180 : 0,
  opacity: isTouched ? IMMUNE_OPACITY : 1,
});

const selectCellsPose = ({tick}) => ({x: CELL_PATTERN_WIDTH / 2 - ((tick * CELL_UNITS_PER_TICK) % CELL_PATTERN_WIDTH)});

const getFloaterPose = ({x, y, velocity}, state) => ({
  x,
  y,
  rotation: velocity * TILT_DEGREES_PER_VELOCITY,
  opacity: isImmune(state) ? IMMUNE_OPACITY : 1,
});

function StrandPair({index}) {
  const selectGap = (state) => state.gaps[index];
  return (
    <>
      <MovingSprite
        testID="upper-strand"
        artwork={STRAND}
        selectItem={selectGap}
        getPose={(gap) => getStrandPose(gap, -1)}
      />
      <MovingSprite
        testID="lower-strand"
        artwork={STRAND}
        selectItem={selectGap}
        getPose={(gap) => getStrandPose(gap, 1)}
      />
    </>
  );
}

export function FloaterScene() {
  return (
    <>
      <Sprite artwork={VITREOUS} />
      <MovingSprite artwork={CELLS} selectItem={selectCellsPose} />
      {Array.from({length: MAX_ITEM_COUNT}, (_, index) => (
        <StrandPair key={index} index={index} />
      ))}
      {Array.from({length: MAX_ITEM_COUNT}, (_, index) => (
        <MovingSprite key={index} artwork={ASTEROID} selectItem={(state) => state.asteroids[index]} />
      ))}
      <MovingSprite testID="floater" artwork={FLOATER} selectItem={(state) => state.floater} getPose={getFloaterPose} />
    </>
  );
}

const PREVIEW_GAP = {x: 38, y: 0, height: 72};

export function FloaterPreview() {
  return (
    <>
      <Sprite artwork={VITREOUS} x={-10} y={52} />
      <Sprite artwork={STRAND} {...getStrandPose(PREVIEW_GAP, -1)} />
      <Sprite artwork={STRAND} {...getStrandPose(PREVIEW_GAP, 1)} />
      <Sprite artwork={ASTEROID} x={38} />
      <Sprite artwork={FLOATER} x={-26} y={-10} rotation={-14} scale={1.5} />
    </>
  );
}
