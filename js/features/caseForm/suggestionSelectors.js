// Each selector takes `(state, procedureId)`.
import {createSelector} from '@reduxjs/toolkit';
import {listSuggestedStepKeys} from '../../domain/cases/stepSuggestions';
import {listDiagnoses, listProcedureCases} from '../../domain/cases/suggestions';
import {selectCases, selectProcedure} from '../../sync/recordSelectors';

const selectProcedureCases = createSelector([selectCases, selectProcedure], listProcedureCases);

export const selectDiagnoses = createSelector([selectProcedureCases, selectProcedure], listDiagnoses);

export const selectSuggestedStepKeys = createSelector([selectProcedureCases, selectProcedure], listSuggestedStepKeys);
