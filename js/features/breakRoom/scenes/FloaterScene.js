import {isImmune} from '../../../domain/games/floaterFlap';
import {ASTEROID, CELL_PATTERN_WIDTH, CELLS, FLOATER, STRAND, STRAND_LENGTH, VITREOUS} from './floaterArtwork';
import {Sprite} from './Sprite';

const CELL_UNITS_PER_TICK = 0.6;
const TILT_DEGREES_PER_VELOCITY = 0.11;
const IMMUNE_OPACITY = 0.55;

function StrandPair({gap: {x, y, height, isTouched}}) {
  const offset = (height + STRAND_LENGTH) / 2;
  const opacity = isTouched ? IMMUNE_OPACITY : 1;
  return (
    <>
      <Sprite testID="upper-strand" artwork={STRAND} x={x} y={y - offset} rotation={180} opacity={opacity} />
      <Sprite testID="lower-strand" artwork={STRAND} x={x} y={y + offset} opacity={opacity} />
    </>
  );
}

export function FloaterScene({state}) {
  const {floater, gaps, asteroids, tick} = state;
  return (
    <>
      <Sprite artwork={VITREOUS} />
      <Sprite artwork={CELLS} x={CELL_PATTERN_WIDTH / 2 - ((tick * CELL_UNITS_PER_TICK) % CELL_PATTERN_WIDTH)} />
      {gaps.map((gap) => (
        <StrandPair key={gap.id} gap={gap} />
      ))}
      {asteroids.map(({id, x, y}) => (
        <Sprite key={id} artwork={ASTEROID} x={x} y={y} />
      ))}
      <Sprite
        testID="floater"
        artwork={FLOATER}
        x={floater.x}
        y={floater.y}
        rotation={floater.velocity * TILT_DEGREES_PER_VELOCITY}
        opacity={isImmune(state) ? IMMUNE_OPACITY : 1}
      />
    </>
  );
}

export function FloaterPreview() {
  return (
    <>
      <Sprite artwork={VITREOUS} x={-10} y={52} />
      <StrandPair gap={{x: 38, y: 0, height: 72}} />
      <Sprite artwork={ASTEROID} x={38} />
      <Sprite artwork={FLOATER} x={-26} y={-10} rotation={-14} scale={1.5} />
    </>
  );
}
