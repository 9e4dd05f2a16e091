import fc from 'fast-check';
import {sessionOpened} from '../state/sessionSlice';
import {recordsSlice, recordsStored} from './recordsSlice';

const activityArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  date: fc.constantFrom('2027-01-12', '2027-01-13', '2027-01-14'),
  createdAt: fc.constant('2027-01-14T12:00:00.000Z'),
});
const batchArbitrary = fc.uniqueArray(activityArbitrary, {selector: ({id}) => id, minLength: 1, maxLength: 3});

test('storing batches of any size gives the state that a restart would load', () => {
  const property = fc.property(fc.array(batchArbitrary, {minLength: 1}), (batches) => {
    const state = batches.map((activities) => recordsStored({activities})).reduce(recordsSlice.reducer, undefined);
    const activities = Array.from(new Map(batches.flat().map((record) => [record.id, record])).values());
    expect(state).toEqual(recordsSlice.reducer(undefined, sessionOpened({records: {activities}})));
  });
  fc.assert(property, {seed: 1});
});
