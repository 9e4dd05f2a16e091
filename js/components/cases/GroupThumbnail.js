import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme/theme';
import {Thumbnail} from '../content/Thumbnail';

const buildCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const FUNDUS = buildCirclePath(12, 12, 10);
const LASER_SPOT_COUNT = 8;
const LASER_SPOTS = Array.from({length: LASER_SPOT_COUNT}, (_, index) => {
  const angle = (2 * Math.PI * index) / LASER_SPOT_COUNT;
  return buildCirclePath(12 + 6.2 * Math.cos(angle), 12 + 6.2 * Math.sin(angle), 1.3);
}).join('');

// Paths on a 24-unit grid. `tinted` has an outline and a pale fill, `lines` no fill, and `solid` no outline.
const DRAWINGS = {
  detachment: {
    tinted: 'M2.1 10.6A10 10 0 0 1 21.9 10.6Q17 15.8 12 11.5Q7 15.8 2.1 10.6Z',
    lines: 'M10.3 5.8v.6a1.7 1.7 0 0 0 3.4 0v-.6',
  },
  complex_detachment: {tinted: FUNDUS, lines: 'M12 12V6.2M12 12l5.5-1.8M12 12l3.4 4.7M12 12l-3.4 4.7M12 12L6.5 10.2'},
  buckle_alone: {
    solid:
      'M.6 10Q.6 8.8 1.8 9.2Q12 12.4 22.2 9.2Q23.4 8.8 23.4 10V12.8Q23.4 13.8 22.4 14.1Q12 17.6 1.6 14.1Q.6 13.8 .6 12.8Z',
  },
  macula: {tinted: buildCirclePath(12, 12, 5.2), solid: buildCirclePath(12, 12, 2.2)},
  vitreous: {tinted: 'M12 5.8C14 8.6 16 11.3 16 13.6A4 4 0 0 1 8 13.6C8 11.3 10 8.6 12 5.8Z'},
  lens: {
    tinted: buildCirclePath(12, 12, 3.3),
    lines: 'M8.8 11C7.6 6.2 13.4 3.6 16.8 7.4M15.2 13C16.4 17.8 10.6 20.4 7.2 16.6',
  },
  laser: {tinted: buildCirclePath(12, 12, 2.4), solid: LASER_SPOTS},
  injection: {
    tinted: 'M8.7 12.5L12.7 8.5L15.5 11.3L11.5 15.3Z',
    lines: 'M10.1 13.9L7.2 16.8M14.1 9.9L16 8M14.8 6.8L17.2 9.2',
  },
  other: {
    tinted: buildCirclePath(7.2, 12, 2),
    lines: 'M7.6 10C8.2 6.6 11.8 5.4 15.4 6.6M7.6 14C8.2 17.4 11.8 18.6 15.4 17.4',
    solid: buildCirclePath(15, 12, 1.6),
  },
};

/** The decorative drawing of a procedure group. */
export const GroupThumbnail = memo(({group, size = 40}) => {
  const {groupColors, dark} = useTheme();
  const color = groupColors[group];
  const {tinted, lines = '', solid} = DRAWINGS[group];
  const outline = {stroke: color, strokeWidth: 1.6, strokeLinecap: 'round', strokeLinejoin: 'round'};
  return (
    <Thumbnail style={{width: size, height: size, backgroundColor: color + (dark ? '26' : '1c')}}>
      <Svg width={size * 0.68} height={size * 0.68} viewBox="0 0 24 24">
        {tinted && <Path d={tinted} fill={color} fillOpacity={0.3} {...outline} />}
        <Path d={FUNDUS + lines} fill="none" {...outline} />
        {solid && <Path d={solid} fill={color} />}
      </Svg>
    </Thumbnail>
  );
});
