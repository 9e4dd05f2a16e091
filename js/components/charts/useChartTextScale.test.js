import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {useChartTextScale} from './useChartTextScale';

test.each([
  [0.85, 1],
  [1.3, 1.3],
  [2, 1.5],
])('at font scale %d, a chart is enlarged by %d', (fontScale, expected) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
  expect(renderHook(useChartTextScale).result.current).toBe(expected);
});
