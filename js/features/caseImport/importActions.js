import {v5 as createNamedUuid, v4 as createUuid} from 'uuid';
import {getNewProcedureKey} from '../../domain/caseImport/matching/operationOptions';
import {countRecords, listNewProcedures, updatePreview} from '../../domain/caseImport/preview';
import {selectUserId} from '../../state/sessionSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectActivities, selectCases, selectCustomProcedures} from '../../sync/recordSelectors';
import {SYNC_LOCK} from '../../sync/syncEngine';
import {createCases} from '../caseForm/caseActions';
import {buildCustomProcedure} from '../procedures/procedureActions';
import {getImportContext} from './importSelectors';
import {dismissUnfinishedImport, saveUnfinishedImport} from './unfinishedImport';

// A larger write would block the screen.
const RECORDS_PER_WRITE = 500;

/** `savedRowKeys` grows with each write, so that an attempt after a failed one saves only the rest. */
export const buildImportBatch = () => ({id: createUuid(), savedRowKeys: new Set()});

/** The id derives from the batch, so undo recognizes the import's own procedures on any device. */
const getImportedProcedureId = (procedure, importBatchId) =>
  createNamedUuid(`plana://imports/${importBatchId}/${getNewProcedureKey(procedure)}`, createNamedUuid.URL);

/** Returns `count` records for each of `rows`. */
const buildRecords = (rows, getFields) =>
  rows.flatMap((row) => Array.from({length: row.count}, () => ({...getFields(row), id: createUuid()})));

function saveCases(rows, importBatchId) {
  const newProcedures = new Map(
    listNewProcedures(rows).map((procedure) => [
      procedure.id,
      buildCustomProcedure({...procedure, id: getImportedProcedureId(procedure, importBatchId)}),
    ]),
  );
  const valuesList = buildRecords(rows, ({values}) => ({
    ...values,
    procedureId: newProcedures.get(values.procedureId)?.id ?? values.procedureId,
  }));
  return createCases(valuesList, {importBatchId, procedures: [...newProcedures.values()]});
}

const saveActivities = (rows, importBatchId) => (dispatch, getState) => {
  const creationFields = {
    programId: selectFellowship(getState()).programId,
    createdAt: new Date().toISOString(),
    importBatchId,
  };
  const activities = buildRecords(rows, ({activity, values}) => ({
    ...activity,
    ...creationFields,
    date: values.surgeryDate,
    title: values.title || null,
    venue: values.venue || null,
  }));
  return dispatch(saveRecords({activities}));
};

function splitIntoWrites(rows) {
  const writes = [];
  let recordCount = Infinity;
  for (const row of rows) {
    if (recordCount + row.count > RECORDS_PER_WRITE) {
      writes.push([]);
      recordCount = 0;
    }
    writes.at(-1).push(row);
    recordCount += row.count;
  }
  return writes;
}

/** Returns the ready rows of `preview`, except those that sync has added to the log since it was built. */
async function listRowsToSave({preview, batch, ...decisions}, state, onProgress) {
  const context = getImportContext(state);
  const isOutsideBatch = ({importBatchId}) => importBatchId !== batch.id;
  const log = {cases: context.cases.filter(isOutsideBatch), activities: context.activities.filter(isOutsideBatch)};
  const {ready} = await updatePreview(preview, decisions, {...context, ...log}, () => onProgress(0));
  const reviewedKeys = new Set(preview.ready.map(({key}) => key));
  return ready.filter(({key}) => reviewedKeys.has(key));
}

const saveRows =
  (rows, {id: importBatchId, savedRowKeys}, onProgress) =>
  async (dispatch) => {
    await dispatch(saveUnfinishedImport({importBatchId, ...countRecords(rows)}));
    const unsavedRows = rows.filter(({key}) => !savedRowKeys.has(key));
    const caseWrites = splitIntoWrites(unsavedRows.filter(({activity}) => !activity));
    const activityWrites = splitIntoWrites(unsavedRows.filter(({activity}) => activity));
    for (const writeRows of [...caseWrites, ...activityWrites]) {
      const saveWrite = writeRows[0].activity ? saveActivities : saveCases;
      await dispatch(saveWrite(writeRows, importBatchId));
      writeRows.forEach(({key}) => savedRowKeys.add(key));
      await onProgress(Math.min(savedRowKeys.size / rows.length, 1));
    }
    await dispatch(dismissUnfinishedImport());
  };

/** Saves the ready rows of the wizard's `review`, which is `{preview, batch}` with the decisions of buildPreview. */
export const importRows =
  (review, onProgress) =>
  async (dispatch, getState, {services}) => {
    const userId = selectUserId(getState());
    await onProgress(0);
    // Without the lock, a sync would follow each write, and its own writes would delay the next one.
    await services.instanceChannel.runExclusive(SYNC_LOCK, async () => {
      if (selectUserId(getState()) !== userId) {
        throw new Error(`Cannot start import ${review.batch.id}: user ${userId} is no longer signed in`);
      }
      await dispatch(saveRows(await listRowsToSave(review, getState(), onProgress), review.batch, onProgress));
    });
  };

/** Deletes, all or none, the records of an import and the custom procedures that it created and no other case uses. */
export const undoImport = (importBatchId) => (dispatch, getState) => {
  const allCases = selectCases(getState());
  const isInBatch = (record) => record.importBatchId === importBatchId;
  const usedProcedureIds = new Set(allCases.filter((record) => !isInBatch(record)).map((record) => record.procedureId));
  const procedures = selectCustomProcedures(getState()).filter(
    (procedure) =>
      !usedProcedureIds.has(procedure.id) && procedure.id === getImportedProcedureId(procedure, importBatchId),
  );
  const getId = (record) => record.id;
  return dispatch(
    deleteRecords({
      cases: allCases.filter(isInBatch).map(getId),
      activities: selectActivities(getState()).filter(isInBatch).map(getId),
      procedures: procedures.map(getId),
    }),
  );
};
