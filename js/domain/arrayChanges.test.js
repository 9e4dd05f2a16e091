import fc from 'fast-check';
import {createIncrementalFilter, findChangedItems} from './arrayChanges';

const isEven = (number) => number % 2 === 0;

test('the items between two changes do not count as changed', () => {
  expect(findChangedItems([1, 2, 3, 4, 5], [1, 7, 3, 8, 5])).toEqual({removedItems: [2, 4], addedItems: [7, 8]});
});

test('an incremental filter tests only an inserted item', () => {
  const isIncluded = jest.fn(isEven);
  const filterItems = createIncrementalFilter(isIncluded);
  filterItems([1, 2, 5, 6]);
  isIncluded.mockClear();
  filterItems([1, 2, 4, 5, 6]);
  expect(isIncluded.mock.calls.map(([item]) => item)).toEqual([4]);
});

test('each result of an incremental filter equals that of Array.filter', () => {
  const property = fc.property(fc.array(fc.array(fc.nat(3), {maxLength: 6})), (arrays) => {
    const filterItems = createIncrementalFilter(isEven);
    expect(arrays.map((items) => filterItems(items))).toEqual(arrays.map((items) => items.filter(isEven)));
  });
  fc.assert(property, {seed: 1});
});
