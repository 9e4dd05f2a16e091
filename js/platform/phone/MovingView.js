import {useImperativeHandle, useState} from 'react';
import {Animated} from 'react-native';

/** The UI thread applies a natively driven value without a render or a layout pass. */
function createAnimatedPose(initialPose) {
  const values = Object.fromEntries(
    Object.entries(initialPose).map(([name, value]) => [name, new Animated.Value(value, {useNativeDriver: true})]),
  );
  const rotate = values.rotation.interpolate({inputRange: [0, 360], outputRange: ['0deg', '360deg']});
  const transform = [{translateX: values.x}, {translateY: values.y}, {rotate}, {scale: values.scale}];
  let currentPose = initialPose;
  return {
    style: {opacity: values.opacity, transform},
    setPose(pose) {
      // Each setValue is a native call.
      const changedNames = Object.keys(values).filter((name) => pose[name] !== currentPose[name]);
      changedNames.forEach((name) => values[name].setValue(pose[name]));
      currentPose = pose;
    },
  };
}

export function MovingView({ref, initialPose, style, ...props}) {
  const [animatedPose] = useState(() => createAnimatedPose(initialPose));
  useImperativeHandle(ref, () => animatedPose, [animatedPose]);
  return <Animated.View {...props} style={[style, animatedPose.style]} />;
}
