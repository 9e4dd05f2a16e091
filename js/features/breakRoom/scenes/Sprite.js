import {createContext, memo, useContext, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {shallowEqual} from 'react-redux';
import {useServices} from '../../../state/services';
import {GameLoopContext} from './GameLoopContext';

const HIDDEN_POSE = {opacity: 0};

/** The number of points per field unit. */
export const FieldScaleContext = createContext(1);

/** Returns a drawing for a sprite. `content` is SVG around the origin, and the sizes are in field units. */
export const buildArtwork = (width, height, content) => ({width, height, content});

const Artwork = memo(({artwork: {width, height, content}}) => (
  <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
    {content}
  </Svg>
));

function getFrameStyle(artwork, fieldScale) {
  const width = artwork.width * fieldScale;
  const height = artwork.height * fieldScale;
  return [styles.centered, {width, height, marginLeft: -width / 2, marginTop: -height / 2}];
}

const roundToStep = (value, stepsPerUnit) => Math.round(value * stepsPerUnit) / stepsPerUnit;

/**
 * Rounds each value to a step too small to see, so that a slowly changing sprite is not updated on every frame.
 *
 * @returns {import('../../../state/services').Pose}
 */
function convertPose({x = 0, y = 0, rotation = 0, scale = 1, opacity = 1}, fieldScale) {
  return {
    x: roundToStep(x * fieldScale, 4),
    y: roundToStep(y * fieldScale, 4),
    rotation: Math.round(rotation),
    scale: roundToStep(scale, 200),
    opacity: roundToStep(opacity, 25),
  };
}

/** Draws `artwork`, then `children`. `x` and `y` are field units from the center of the parent sprite or the field. */
export const Sprite = memo(({artwork, children, ...pose}) => {
  const fieldScale = useContext(FieldScaleContext);
  const {x, y, rotation, scale, opacity} = convertPose(pose, fieldScale);
  const transform = [{translateX: x}, {translateY: y}, {rotate: `${rotation}deg`}, {scale}];
  return (
    <View style={[getFrameStyle(artwork, fieldScale), {opacity, transform}]}>
      <Artwork artwork={artwork} />
      {children}
    </View>
  );
});

/**
 * A Sprite that follows `selectItem(state)`. Its pose is `getPose(item, state)`, and it is hidden without an item.
 * It moves without a render, because rendering a scene on every frame exceeds the frame time of a slow phone.
 * `children` must stay within the size of `artwork`.
 */
export function MovingSprite({artwork, selectItem, getPose = (item) => item, testID, children}) {
  const {MovingView} = useServices();
  const loop = useContext(GameLoopContext);
  const fieldScale = useContext(FieldScaleContext);
  const viewRef = useRef(null);
  const [initialPose] = useState(getCurrentPose);

  function getCurrentPose() {
    const item = selectItem(loop.getState());
    return convertPose(item ? getPose(item, loop.getState()) : HIDDEN_POSE, fieldScale);
  }

  useLayoutEffect(() => {
    let previousPose = null;
    function updatePose() {
      const pose = getCurrentPose();
      if (!shallowEqual(pose, previousPose)) {
        viewRef.current.setPose(pose);
        previousPose = pose;
      }
    }
    updatePose();
    return loop.subscribe(updatePose);
  });

  return (
    <MovingView ref={viewRef} testID={testID} initialPose={initialPose} style={getFrameStyle(artwork, fieldScale)}>
      <Artwork artwork={artwork} />
      {children}
    </MovingView>
  );
}

const styles = StyleSheet.create({centered: {position: 'absolute', left: '50%', top: '50%'}});
