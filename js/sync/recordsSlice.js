// The Redux mirror of the stored records: one sorted array per collection, tombstones included.
import {createAction, prepareAutoBatched} from '@reduxjs/toolkit';
import {mergeSorted} from '../domain/collections';
import {sessionOpened} from '../state/sessionSlice';
import {COLLECTION_NAMES, COLLECTIONS} from './collections';

/** The payload is `{cases: [...], ...}`. Screens are notified at the next frame, so one that a save closes is not. */
export const recordsStored = createAction('records/recordsStored', prepareAutoBatched());

const EMPTY_STATE = Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, []]));

function createComparator(collection) {
  const fields = [...COLLECTIONS[collection].sortFields, 'id'];
  return (first, second) => {
    for (let index = 0; index < fields.length; index++) {
      const field = fields[index];
      if (first[field] !== second[field]) {
        return first[field] > second[field] ? -1 : 1;
      }
    }
    return 0;
  };
}

function upsertRecords(state, recordsByCollection) {
  const nextState = {...state};
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    const compare = createComparator(collection);
    const changedIds = new Set(records.map((record) => record.id));
    const unchanged = state[collection].filter((record) => !changedIds.has(record.id));
    nextState[collection] = mergeSorted(unchanged, [...records].sort(compare), compare);
  }
  return nextState;
}

/** A plain reducer, because Immer would visit all 10,000 records of a large log on every save. */
function reduceRecords(state = EMPTY_STATE, action) {
  if (sessionOpened.match(action)) {
    return upsertRecords(EMPTY_STATE, action.payload.records);
  }
  return recordsStored.match(action) ? upsertRecords(state, action.payload) : state;
}

export const recordsSlice = {reducerPath: 'records', reducer: reduceRecords};
