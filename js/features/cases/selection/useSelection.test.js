import {renderHook} from '@testing-library/react-native';
import {useSelectedCases} from './useSelection';

test('the selected cases keep the order of the log', () => {
  const cases = [{id: 'latest'}, {id: 'unselected'}, {id: 'earliest'}];
  const {result} = renderHook(() => useSelectedCases(cases, new Set(['earliest', 'latest'])));
  expect(result.current).toEqual([{id: 'latest'}, {id: 'earliest'}]);
});
