import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme/theme';
import {Thumbnail} from '../content/Thumbnail';

const buildCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const FUNDUS = buildCirclePath(12, 12, 10);
const LASER_SPOTS = [
  [12, 6.5],
  [16.8, 9.2],
  [16.8, 14.8],
  [12, 17.5],
  [7.2, 14.8],
  [7.2, 9.2],
];

// Paths on a 24-unit grid. `tinted` has an outline and a pale fill, `lines` no fill, and `solid` no outline.
const DRAWINGS = {
  detachment: {
    tinted: 'M2.1 10.6A10 10 0 0 1 21.9 10.6Q17 15.8 12 11.5Q7 15.8 2.1 10.6Z',
    lines: 'M10.3 5.8v.6a1.7 1.7 0 0 0 3.4 0v-.6',
  },
  complex_detachment: {tinted: FUNDUS, lines: 'M12 12V6.2M12 12l5.5-1.8M12 12l3.4 4.7M12 12l-3.4 4.7M12 12L6.5 10.2'},
  buckle_alone: {solid: 'M.6 8.8Q12 12.6 23.4 8.8V13.8Q12 17.8 .6 13.8Z'},
  macula: {tinted: buildCirclePath(12, 12, 5.2), solid: buildCirclePath(12, 12, 2.2)},
  vitreous: {tinted: 'M12 5.8C14 8.6 16 11.3 16 13.6A4 4 0 0 1 8 13.6C8 11.3 10 8.6 12 5.8Z'},
  lens: {
    tinted: buildCirclePath(12, 12, 3.6),
    lines: 'M8.4 12C8.4 7.5 11 5.3 15.2 5.8M15.6 12C15.6 16.5 13 18.7 8.8 18.2',
  },
  laser: {solid: LASER_SPOTS.map(([x, y]) => buildCirclePath(x, y, 1.7)).join('')},
  injection: {tinted: buildCirclePath(9.5, 14.5, 3), lines: 'M13.5 10.5L21.5 2.5M20 1l3 3'},
  other: {tinted: buildCirclePath(8, 12, 2), lines: 'M8.6 10C9.5 7 13 6 16 7.8M8.6 14C9.5 17 13 18 16 16.2'},
};

/** The decorative drawing of a procedure group. */
export const GroupThumbnail = memo(({group, size = 40}) => {
  const color = useTheme().groupColors[group];
  const {tinted, lines = '', solid} = DRAWINGS[group];
  const outline = {stroke: color, strokeWidth: 1.6, strokeLinecap: 'round', strokeLinejoin: 'round'};
  return (
    <Thumbnail style={{width: size, height: size, backgroundColor: `${color}1c`}}>
      <Svg width={size * 0.68} height={size * 0.68} viewBox="0 0 24 24">
        {tinted && <Path d={tinted} fill={color} fillOpacity={0.3} {...outline} />}
        <Path d={FUNDUS + lines} fill="none" {...outline} />
        {solid && <Path d={solid} fill={color} />}
      </Svg>
    </Thumbnail>
  );
});
