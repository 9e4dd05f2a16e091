import {v5 as createNamedUuid, v4 as createUuid} from 'uuid';
import {listNewProcedures, listUnsavedRows} from '../../domain/caseImport/preview';
import {getNewProcedureKey} from '../../domain/caseImport/procedureMatching';
import {splitIntoChunks} from '../../domain/collections';
import {selectUserId} from '../../state/sessionSlice';
import {saveUserValue} from '../../storage/userValues';
import {deleteRecords} from '../../sync/recordActions';
import {selectCases, selectCustomProcedures} from '../../sync/recordSelectors';
import {SYNC_LOCK} from '../../sync/syncEngine';
import {createCases} from '../caseForm/caseActions';
import {buildCustomProcedure} from '../procedures/procedureActions';
import {getImportContext, selectImportedCaseCount, UNFINISHED_IMPORT_KEY} from './importSelectors';

// A larger write would block the screen.
const CASES_PER_WRITE = 500;

/** The id derives from the batch, so undo recognizes the import's own procedures on any device. */
const getImportedProcedureId = (procedureKey, importBatchId) =>
  createNamedUuid(`plana://imports/${importBatchId}/${procedureKey}`, createNamedUuid.URL);

function saveRows(rows, importBatchId) {
  const procedures = listNewProcedures(rows).map((procedure) =>
    buildCustomProcedure({...procedure, id: getImportedProcedureId(getNewProcedureKey(procedure), importBatchId)}),
  );
  const newProcedureIds = new Map(procedures.map((procedure) => [getNewProcedureKey(procedure), procedure.id]));
  const valuesList = rows.map(({values}) => ({
    ...values,
    id: createUuid(),
    procedureId: newProcedureIds.get(values.procedureId) ?? values.procedureId,
  }));
  return createCases(valuesList, {importBatchId, procedures});
}

export const dismissUnfinishedImport = () => saveUserValue(UNFINISHED_IMPORT_KEY, null);

const saveUnsavedRows = (preview, importBatchId, onProgress) => async (dispatch, getState) => {
  const rows = listUnsavedRows(preview, getImportContext(getState()));
  const caseCount = selectImportedCaseCount(getState(), importBatchId) + rows.length;
  await dispatch(saveUserValue(UNFINISHED_IMPORT_KEY, {importBatchId, caseCount}));
  let savedCount = 0;
  for (const chunk of splitIntoChunks(rows, CASES_PER_WRITE)) {
    await dispatch(saveRows(chunk, importBatchId));
    savedCount += chunk.length;
    await onProgress(savedCount / rows.length);
  }
  await dispatch(dismissUnfinishedImport());
};

/** Saves the ready rows of `preview`. After a rejection, a call with the same `importBatchId` saves the rest. */
export const importCases =
  (preview, importBatchId, onProgress) =>
  async (dispatch, getState, {services}) => {
    const userId = selectUserId(getState());
    await onProgress(0);
    // Without the lock, a sync would follow each write, and its own writes would delay the next one.
    await services.instanceChannel.runExclusive(SYNC_LOCK, async () => {
      if (selectUserId(getState()) !== userId) {
        throw new Error(`Cannot start import ${importBatchId}: user ${userId} is no longer signed in`);
      }
      await dispatch(saveUnsavedRows(preview, importBatchId, onProgress));
    });
  };

/** Deletes, all or none, the cases of an import and the custom procedures that it created and no other case uses. */
export const undoImport = (importBatchId) => (dispatch, getState) => {
  const allCases = selectCases(getState());
  const isInBatch = (record) => record.importBatchId === importBatchId;
  const usedProcedureIds = new Set(allCases.filter((record) => !isInBatch(record)).map((record) => record.procedureId));
  const procedures = selectCustomProcedures(getState()).filter(
    (procedure) =>
      !usedProcedureIds.has(procedure.id) &&
      procedure.id === getImportedProcedureId(getNewProcedureKey(procedure), importBatchId),
  );
  const getId = (record) => record.id;
  return dispatch(deleteRecords({cases: allCases.filter(isInBatch).map(getId), procedures: procedures.map(getId)}));
};
