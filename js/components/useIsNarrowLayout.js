import {useWindowDimensions} from 'react-native';

const REGULAR_LAYOUT_MIN_WIDTH = 380;

/** Whether a line holds less text than on a typical phone, because the screen is small or the text is enlarged. */
export function useIsNarrowLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
