import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {analyzeTable, hasUnresolvedValues} from '../../domain/caseImport/analysis';
import {isPlanaExport, mapColumns} from '../../domain/caseImport/columns';
import {buildPreview} from '../../domain/caseImport/preview';
import {importCases} from './importActions';
import {getImportContext} from './importSelectors';

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));

function buildInitialState(table) {
  return {
    /** @type {'columns' | 'values' | 'review' | 'saved' | 'failed'} */
    step: 'columns',
    importBatchId: createUuid(),
    mapping: mapColumns(table.headers),
    choices: {},
    chosenDateOrder: null,
    analysis: null,
    preview: null,
    hasAnswers: false,
  };
}

/** The state and transitions of one import. `progress` is `{label, fraction}` during a long transition. */
export function useImportWizard(table) {
  const store = useStore();
  const [state, setState] = useState(() => buildInitialState(table));
  const [progress, setProgress] = useState(null);
  const updateState = (changes) => setState((current) => ({...current, ...changes}));

  const [runTransition] = useAsyncAction(async (computeChanges) => {
    try {
      updateState(await computeChanges());
    } finally {
      setProgress(null);
    }
  }, 'Couldn’t check this file. Choose it again.');

  const createProgressReporter = (label) => (fraction) => {
    setProgress({label, fraction});
    return waitForNextTask();
  };
  const getDateOrder = (analysis) => state.chosenDateOrder ?? analysis?.dateOrder;

  async function matchValues(mapping) {
    const context = getImportContext(store.getState());
    const analysis = await analyzeTable(table, mapping, context, createProgressReporter('Reading rows'));
    return {step: 'values', mapping, analysis};
  }

  async function checkRows({mapping, analysis}) {
    const answers = {dateOrder: getDateOrder(analysis), choices: state.choices};
    const context = getImportContext(store.getState());
    const preview = await buildPreview(analysis, answers, context, createProgressReporter('Checking rows'));
    return {step: 'review', mapping, analysis, preview};
  }

  async function skipAnsweredSteps() {
    const changes = await matchValues(state.mapping);
    return hasUnresolvedValues(changes.analysis) ? changes : checkRows(changes);
  }

  async function saveRows() {
    try {
      await store.dispatch(importCases(state.preview, state.importBatchId, createProgressReporter('Saving cases')));
      return {step: 'saved'};
    } catch {
      return {step: 'failed'};
    }
  }

  const openTable = useEffectEvent(() => isPlanaExport(table.headers) && runTransition(skipAnsweredSteps));
  useEffect(() => {
    openTable();
  }, []);

  return {
    ...state,
    progress,
    dateOrder: getDateOrder(state.analysis),
    setColumn: (column, index) =>
      updateState({
        mapping: {...state.mapping, [column]: index},
        chosenDateOrder: column === 'date' ? null : state.chosenDateOrder,
        hasAnswers: true,
      }),
    setChoice: (group, option) => updateState({choices: {...state.choices, [group.key]: option}, hasAnswers: true}),
    setDateOrder: (chosenDateOrder) => updateState({chosenDateOrder, hasAnswers: true}),
    returnToStep: (step) => updateState({step}),
    confirmColumns: () => runTransition(() => matchValues(state.mapping)),
    confirmValues: () => runTransition(() => checkRows(state)),
    dropPatientCodes: () =>
      runTransition(async () => checkRows(await matchValues({...state.mapping, patientCode: null}))),
    confirmImport: () => runTransition(saveRows),
  };
}
