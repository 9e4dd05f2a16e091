import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {ColumnsStep} from './ColumnsStep';
import {ProgressStep} from './ProgressStep';
import {ResultStep} from './ResultStep';
import {BucklesStep} from './review/BucklesStep';
import {ReviewStep} from './review/ReviewStep';
import {useImportWizard} from './useImportWizard';
import {ValuesStep} from './values/ValuesStep';

const STEP_COMPONENTS = {
  columns: ColumnsStep,
  values: ValuesStep,
  review: ReviewStep,
  buckles: BucklesStep,
  result: ResultStep,
};
const PREVIOUS_STEPS = {values: 'columns', review: 'values', buckles: 'review'};
// The header and Android's Back button dispatch GO_BACK, and the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Leads from a parsed `table` to saved cases. `onClose` returns to choosing a `sourceType`: 'file' or 'sheet'. */
export function ImportWizard({fileName, table, sourceType, onClose}) {
  const navigation = useNavigation();
  const wizard = useImportWizard(table);
  const [exitAction, setExitAction] = useState(null);
  const Step = wizard.progress ? ProgressStep : STEP_COMPONENTS[wizard.step];

  const exitWizard = (action) => (BACK_ACTION_TYPES.includes(action.type) ? onClose() : navigation.dispatch(action));

  usePreventRemove(Step !== ResultStep, ({data: {action}}) => {
    if (wizard.progress) {
      return;
    }
    if (BACK_ACTION_TYPES.includes(action.type) && wizard.step in PREVIOUS_STEPS) {
      wizard.openStep(PREVIOUS_STEPS[wizard.step]);
    } else if (wizard.hasAnswers) {
      setExitAction(action);
    } else {
      exitWizard(action);
    }
  });

  return (
    <>
      <Step fileName={fileName} table={table} sourceType={sourceType} wizard={wizard} onClose={onClose} />
      {exitAction && (
        <ConfirmSheet
          title="Discard this import?"
          message="No cases are saved yet, and your matches will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={() => exitWizard(exitAction)}
          onDismiss={() => setExitAction(null)}
        />
      )}
    </>
  );
}
