// The Redux mirror of the stored records: one sorted array per collection, tombstones included.
import {createAction, prepareAutoBatched} from '@reduxjs/toolkit';
import {groupItems, mergeSorted} from '../domain/collections';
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

/** Many records share a date. Sorting within each date, and then the dates, takes a third of the comparisons. */
function sortRecords(collection, records) {
  const compare = createComparator(collection);
  const [firstField] = COLLECTIONS[collection].sortFields;
  const groups = groupItems(records, (record) => record[firstField]);
  const sortedGroups = Array.from(groups.values(), (group) => group.sort(compare));
  return sortedGroups.sort((first, second) => compare(first[0], second[0])).flat();
}

/** Returns `records` without those that have the id of one of `omittedRecords`. */
function omitRecords(records, omittedRecords) {
  // A save writes one record. Comparing its id is faster than the Set, which hashes every id of the log.
  if (omittedRecords.length === 1) {
    const index = records.findIndex(({id}) => id === omittedRecords[0].id);
    return index < 0 ? records : records.slice(0, index).concat(records.slice(index + 1));
  }
  const omittedIds = new Set(omittedRecords.map(({id}) => id));
  return records.filter(({id}) => !omittedIds.has(id));
}

function upsertRecords(state, recordsByCollection) {
  const nextState = {...state};
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    const unchanged = omitRecords(state[collection], records);
    nextState[collection] = mergeSorted(unchanged, sortRecords(collection, records), createComparator(collection));
  }
  return nextState;
}

/** A plain reducer, because Immer would visit all 10,000 records of a large log on every save. */
function reduceRecords(state = EMPTY_STATE, action) {
  if (sessionOpened.match(action)) {
    const {records} = action.payload;
    return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, sortRecords(name, records[name] ?? [])]));
  }
  return recordsStored.match(action) ? upsertRecords(state, action.payload) : state;
}

export const recordsSlice = {reducerPath: 'records', reducer: reduceRecords};
