import {createSelector} from '@reduxjs/toolkit';
import {toFormValues} from '../../domain/cases/caseFields';
import {getDateBounds} from '../../domain/cases/caseValidation';
import {copyCaseContext, getCarryOver} from '../../domain/cases/suggestions';
import {selectToday} from '../../state/deviceSlice';
import {selectActiveLocations, selectFellowship} from '../../sync/accountSelectors';
import {selectCase, selectCases} from '../../sync/recordSelectors';

const EMPTY_VALUES = {...toFormValues({}), isFeedbackRequested: false, note: ''};

const selectOwnLocations = (state) => selectActiveLocations(state, selectFellowship(state).programId);

function copyCase(record, locations) {
  const {procedureId, stepKeys, diagnosis} = record;
  return {...copyCaseContext(record, locations), procedureId, stepKeys, diagnosis};
}

/** `selectDefaultValues(state, repeatedCaseId)` returns the values of an untouched Log case form. */
export const selectDefaultValues = createSelector(
  [selectCase, selectCases, selectOwnLocations, selectFellowship, selectToday],
  (repeatedCase, cases, locations, fellowship, today) => ({
    ...EMPTY_VALUES,
    ...(repeatedCase ? copyCase(repeatedCase, locations) : getCarryOver(cases, locations, new Date().toISOString())),
    surgeryDate: getDateBounds(fellowship, today).maximumDate,
  }),
);
