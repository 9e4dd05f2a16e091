import {useWindowDimensions} from 'react-native';

// The window width at which six columns fit beside the side menu, at the default text size.
const TABLE_MIN_WINDOW_WIDTH = 1080;

export function useIsStaffTableLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width >= TABLE_MIN_WINDOW_WIDTH * fontScale;
}
