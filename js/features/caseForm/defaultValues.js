import {createSelector} from '@reduxjs/toolkit';
import {getRepeatedFields, toFormValues} from '../../domain/cases/caseFields';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {clearArchivedLocation, getCarryOver} from '../../domain/cases/suggestions';
import {isSameValue} from '../../domain/collections';
import {selectToday} from '../../state/deviceSlice';
import {selectActiveLocations, selectFellowship} from '../../sync/accountSelectors';
import {selectCase, selectCases} from '../../sync/recordSelectors';

const EMPTY_VALUES = {...toFormValues({}), isFeedbackRequested: false, note: ''};

export const selectOwnLocations = (state) => selectActiveLocations(state, selectFellowship(state).programId);

const selectRepeatedCase = (state, params) => params?.repeat && selectCase(state, params.repeat);
const getRequestedDate = (_state, params) => params?.date;

/** `selectDefaultValues(state, params)` returns the values of an untouched Log case form with those route params. */
export const selectDefaultValues = createSelector(
  [selectRepeatedCase, getRequestedDate, selectCases, selectOwnLocations, selectFellowship, selectToday],
  (repeatedCase, date, cases, locations, fellowship, today) => ({
    ...EMPTY_VALUES,
    ...(repeatedCase
      ? clearArchivedLocation(getRepeatedFields(repeatedCase), locations)
      : getCarryOver(cases, locations, new Date().toISOString())),
    surgeryDate:
      date && !validateRecordDate(date, fellowship, today) ? date : getDateBounds(fellowship, today).maximumDate,
  }),
  // Equal values keep their identity, so that a change to the log does not render the form.
  {memoizeOptions: {resultEqualityCheck: isSameValue}},
);
