import {useWindowDimensions} from 'react-native';

// Larger labels would overlap on a small phone.
const MAX_TEXT_SCALE = 1.5;

/** Returns the factor by which a chart is enlarged, because SVG text ignores the system's text size. */
export function useChartTextScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TEXT_SCALE);
}
