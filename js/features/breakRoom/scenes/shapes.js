import {memo, useId} from 'react';
import {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

/** Defines the fill `url(#id)`. Each of `stops` is `[offset, color, opacity = 1]`. */
export const GradientDefinition = memo(({id, stops}) => (
  <Defs>
    <RadialGradient id={id}>
      {stops.map(([offset, color, opacity = 1]) => (
        <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
      ))}
    </RadialGradient>
  </Defs>
));

export function GradientCircle({x = 0, y = 0, radius, stops}) {
  const gradientId = useId();
  return (
    <>
      <GradientDefinition id={gradientId} stops={stops} />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A circle that fades from `opacity` at its center to transparent. */
export function Glow({color, opacity, ...circle}) {
  return (
    <GradientCircle
      {...circle}
      stops={[
        [0, color, opacity],
        [1, color, 0],
      ]}
    />
  );
}

/** Returns the SVG path data of the line through `points`. */
export const formatPolyline = (points) => `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** Returns the SVG path data of `count` lines, each through `getPoints(index)`. */
export const formatPolylines = (count, getPoints) =>
  Array.from({length: count}, (_, index) => formatPolyline(getPoints(index))).join('');
