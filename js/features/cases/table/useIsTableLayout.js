import {useWindowDimensions} from 'react-native';
import {WIDE_LAYOUT_MIN_WIDTH} from '../../../theme/tokens';

/** The columns of a CaseTable grow with the system's text size, so enlarged text needs a wider window. */
export function useIsTableLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= WIDE_LAYOUT_MIN_WIDTH;
}
