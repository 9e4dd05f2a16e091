import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {analyzeTable, countDecisions} from '../../domain/caseImport/analysis';
import {isPlanaExport, mapColumns} from '../../domain/caseImport/columnMapping';
import {buildPreview, updatePreview} from '../../domain/caseImport/preview';
import {buildImportBatch, importRows} from './importActions';
import {getImportContext} from './importSelectors';

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));

function buildInitialState(table) {
  return {
    /** @type {'columns' | 'values' | 'review' | 'buckles' | 'result'} */
    step: 'columns',
    batch: buildImportBatch(),
    mapping: mapColumns(table),
    answers: {},
    choices: {},
    rowEdits: {},
    dropsInvalidNotes: false,
    analysis: null,
    preview: null,
    saveError: null,
    hasAnswers: false,
  };
}

/** The state and transitions of one import. `progress` is `{label, fraction}` during a long transition. */
export function useImportWizard(table) {
  const store = useStore();
  const [state, setState] = useState(() => buildInitialState(table));
  const [progress, setProgress] = useState(null);
  const updateState = (changes) => setState((current) => ({...current, ...changes}));
  const getContext = () => getImportContext(store.getState());

  /** Applies `changes`, then each of `passes`, which resolves to the next state. */
  const [runTransition] = useAsyncAction(async (changes, ...passes) => {
    try {
      let nextState = {...state, ...changes};
      for (const runPass of passes) {
        nextState = await runPass(nextState);
      }
      setState(nextState);
    } finally {
      setProgress(null);
    }
  }, 'Couldn’t check this file. Choose it again.');
  const applyAnswer = (changes, ...passes) => runTransition({...changes, hasAnswers: true}, ...passes);

  const createProgressReporter = (label) => (fraction) => {
    setProgress({label, fraction});
    return waitForNextTask();
  };

  async function readRows(current) {
    return {
      ...current,
      analysis: await analyzeTable(table, current, getContext(), createProgressReporter('Reading rows')),
    };
  }

  async function checkRows(current) {
    const preview = await buildPreview(
      current.analysis,
      current,
      getContext(),
      createProgressReporter('Checking rows'),
    );
    return {...current, step: 'review', preview};
  }

  async function checkEditedRows(current) {
    return {...current, preview: await updatePreview(current.preview, current, getContext())};
  }

  async function saveRows(current) {
    try {
      await store.dispatch(importRows(current, createProgressReporter('Saving cases')));
      return {...current, saveError: null};
    } catch (saveError) {
      return {...current, saveError};
    }
  }

  const skipMatchedValues = (current) => (countDecisions(current.analysis) > 0 ? current : checkRows(current));
  const openTable = useEffectEvent(
    () => isPlanaExport(table.headers) && runTransition({step: 'values'}, readRows, skipMatchedValues),
  );
  useEffect(() => {
    openTable();
  }, []);

  function separateRows({key, rowNumbers}) {
    const separateRowNumbers = [...(state.answers.separateRowNumbers ?? []), ...rowNumbers];
    const changes = {answers: {...state.answers, separateRowNumbers}, rowEdits: {...state.rowEdits, [key]: {}}};
    return applyAnswer(changes, readRows, checkRows);
  }

  return {
    ...state,
    progress,
    setColumn: (column, index) =>
      updateState({
        mapping: {...state.mapping, [column]: index},
        answers: column === 'date' ? {} : state.answers,
        hasAnswers: true,
      }),
    setAnswer: (key, answer) => applyAnswer({answers: {...state.answers, [key]: answer}}, readRows),
    setChoice: (group, option) => updateState({choices: {...state.choices, [group.key]: option}, hasAnswers: true}),
    editRows: (editsByKey) => applyAnswer({rowEdits: {...state.rowEdits, ...editsByKey}}, checkEditedRows),
    separateRows,
    dropPatientCodes: () => applyAnswer({mapping: {...state.mapping, patientCode: null}}, readRows, checkRows),
    dropInvalidNotes: () => applyAnswer({dropsInvalidNotes: true}, checkRows),
    openStep: (step) => updateState({step}),
    confirmColumns: () => runTransition({step: 'values'}, readRows),
    confirmValues: () => runTransition({}, checkRows),
    confirmImport: () => runTransition({step: 'result'}, saveRows),
  };
}
