import {useWindowDimensions} from 'react-native';
import {useIsWideLayout} from '../theme/theme';

const ONE_COLUMN_MIN_WIDTH = 380;
// The side menu and two columns, each as wide as the content at ONE_COLUMN_MIN_WIDTH.
const TWO_COLUMNS_MIN_WIDTH = 1008;

/** Whether a column holds less text than a typical phone does, because the window is small or the text is enlarged. */
export function useIsNarrowLayout() {
  const {width, fontScale} = useWindowDimensions();
  const minWidth = useIsWideLayout() ? TWO_COLUMNS_MIN_WIDTH : ONE_COLUMN_MIN_WIDTH;
  return width / fontScale < minWidth;
}
