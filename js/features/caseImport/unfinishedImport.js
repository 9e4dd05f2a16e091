// `{importBatchId, caseCount, activityCount}`, stored from before an import's first write until after its last.
import {saveUserValue, selectUserValue} from '../../storage/userValues';

const UNFINISHED_IMPORT_KEY = 'local/unfinishedImport';

export const selectUnfinishedImport = (state) => selectUserValue(state, UNFINISHED_IMPORT_KEY);

export const saveUnfinishedImport = (unfinishedImport) => saveUserValue(UNFINISHED_IMPORT_KEY, unfinishedImport);

export const dismissUnfinishedImport = () => saveUnfinishedImport(null);
