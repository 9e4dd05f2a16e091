// The signed-in user's own records. Lists omit deleted records and are sorted latest first.
import {createSelector} from '@reduxjs/toolkit';
import {createIncrementalFilter} from '../domain/arrayChanges';
import {indexById} from '../domain/collections';
import {attachProgramRequirements} from '../domain/operations/requirementKeys';
import {selectCatalog} from './accountSelectors';

/** @typedef {{syncState: 'pending' | 'synced' | 'error', syncError: ?{message: string, field: ?string}}} SyncFields */
/** @typedef {import('../api/types').Schemas['CaseRecord'] & SyncFields} Case */

/** A page of the first download can hold a case whose custom procedure is in a later page. */
const UNKNOWN_PROCEDURE = {name: 'Custom procedure', category: 'other', group: 'other', requirementKeys: []};

const createUndeletedSelector = (collection) =>
  createSelector(
    [(state) => state.records[collection]],
    createIncrementalFilter((record) => !record.deletedAt),
  );

/** @type {(state: object) => Case[]} */
export const selectCases = createUndeletedSelector('cases');
export const selectActivities = createUndeletedSelector('activities');
export const selectFeedbackRequests = createUndeletedSelector('feedbackRequests');
export const selectCustomProcedures = createUndeletedSelector('procedures');
export const selectFavorites = createUndeletedSelector('favorites');
export const selectConflicts = createUndeletedSelector('conflicts');

export const selectCase = createSelector([selectCases, (_state, caseId) => caseId], (cases, caseId) =>
  cases.find((record) => record.id === caseId),
);

const listProcedures = (catalog, custom) =>
  [...catalog.procedures, ...custom].map((procedure) => attachProgramRequirements(procedure, catalog.requirements));

/** The procedures that a new case can use: the catalog, most common first, then the custom ones. */
export const selectProcedures = createSelector([selectCatalog, selectCustomProcedures], listProcedures);

/** Returns `getProcedure(procedureId)`, which also finds deleted custom procedures, because old cases keep them. */
export const selectProcedureLookup = createSelector(
  [selectCatalog, (state) => state.records.procedures],
  (catalog, custom) => {
    const proceduresById = indexById(listProcedures(catalog, custom));
    return (procedureId) => proceduresById.get(procedureId) ?? {...UNKNOWN_PROCEDURE, id: procedureId};
  },
);

export const selectProcedure = createSelector(
  [selectProcedureLookup, (_state, procedureId) => procedureId],
  (getProcedure, procedureId) => getProcedure(procedureId),
);
