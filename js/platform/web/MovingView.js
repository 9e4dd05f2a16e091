import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

function setElementPose({style}, {x, y, rotation, scale, opacity}) {
  style.transform = `translate(${x}px, ${y}px) rotate(${rotation}deg) scale(${scale})`;
  style.opacity = opacity;
}

export function MovingView({ref, initialPose, style, ...props}) {
  const elementRef = useRef(null);
  useLayoutEffect(() => setElementPose(elementRef.current, initialPose), [initialPose]);
  useImperativeHandle(ref, () => ({setPose: (pose) => setElementPose(elementRef.current, pose)}), []);
  return <View {...props} ref={elementRef} style={[styles.layer, style]} />;
}

// With both properties, the browser moves, rotates and scales the element without painting it again.
const styles = StyleSheet.create({layer: {willChange: 'transform, opacity', contain: 'strict'}});
