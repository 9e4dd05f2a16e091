// Breakpoints that depend on how much text fits, so enlarged text needs a wider window.
import {useWindowDimensions} from 'react-native';
import {useIsWideLayout} from './theme';
import {WIDE_LAYOUT_MIN_WIDTH} from './tokens';

const ONE_COLUMN_MIN_WIDTH = 380;
// The side menu and two columns, each as wide as the content at ONE_COLUMN_MIN_WIDTH.
const TWO_COLUMNS_MIN_WIDTH = 1008;
// The side menu and six table columns.
const STAFF_TABLE_MIN_WIDTH = 1080;
// The side menu and seven table columns, one with a thumbnail.
const ALL_CASE_COLUMNS_MIN_WIDTH = 1180;
const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

export const useIsTextLarge = () => useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;

/** Returns the window's width divided by the enlargement of the system's text. */
function useScaledWidth() {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

/** Whether a column holds less text than a typical phone does. */
export function useIsNarrowLayout() {
  const minWidth = useIsWideLayout() ? TWO_COLUMNS_MIN_WIDTH : ONE_COLUMN_MIN_WIDTH;
  return useScaledWidth() < minWidth;
}

function useHasTableWidth(minWidth) {
  const isWide = useIsWideLayout();
  return useScaledWidth() >= minWidth && isWide;
}

export const useIsTableLayout = () => useHasTableWidth(WIDE_LAYOUT_MIN_WIDTH);

export const useIsStaffTableLayout = () => useHasTableWidth(STAFF_TABLE_MIN_WIDTH);

export const useHasAllCaseColumns = () => useHasTableWidth(ALL_CASE_COLUMNS_MIN_WIDTH);
