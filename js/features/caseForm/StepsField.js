import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {CheckPill} from '../../components/cases/CheckPill';
import {PillScroller} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {useBackgroundValue} from '../../components/hooks/useBackgroundValue';
import {toggleItem} from '../../domain/collections';
import {sortStepKeys, STEP_LABELS} from '../../domain/operations/steps';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useFieldValue, useFormContext, useFormState} from './formHooks';
import {selectSuggestedStepKeys} from './suggestionSelectors';

const StepPills = memo(({procedureId, stepKeys}) => {
  const {getState, changeValues} = useFormContext();
  const suggestedKeys = useSelector((state) => selectSuggestedStepKeys(state, procedureId), shallowEqual);
  // After a tap in the line, it keeps its order, so that no pill moves from under the finger.
  const [lastTap, setLastTap] = useState(null);
  const lineKeys =
    lastTap?.stepKeys === stepKeys ? lastTap.lineKeys : [...new Set([...sortStepKeys(stepKeys), ...suggestedKeys])];

  function toggleStep(key) {
    // Until the background render, `stepKeys` are those of the previous procedure.
    const nextKeys = sortStepKeys(toggleItem(getState().values.stepKeys, key));
    setLastTap({stepKeys: nextKeys, lineKeys});
    changeValues({stepKeys: nextKeys});
  }

  return (
    <PillScroller resetKey={procedureId}>
      {lineKeys.map((key) => (
        <CheckPill
          key={key}
          label={STEP_LABELS[key]}
          isSelected={stepKeys.includes(key)}
          onPress={() => toggleStep(key)}
        />
      ))}
    </PillScroller>
  );
});

/** A new procedure's pills render in the background, so that the tap on it is answered first. */
function StepLine() {
  const procedureId = useFieldValue('procedureId');
  const stepKeys = useFieldValue('stepKeys');
  const operation = useMemo(() => procedureId && {procedureId, stepKeys}, [procedureId, stepKeys]);
  const listedOperation = useBackgroundValue(operation, null);
  const pillProps = listedOperation?.procedureId === procedureId ? operation : listedOperation;
  return <View style={styles.line}>{pillProps && <StepPills {...pillProps} />}</View>;
}

/** One line with the chosen steps, followed by those that the fellow most often adds to the procedure. */
export function StepsField() {
  const {focusField} = useFormContext();
  const hasProcedure = useFormState(({values}) => Boolean(values.procedureId));
  // It is mounted before it is needed, so that the tap on the first procedure only has to show it.
  return (
    <Field
      label="Also done"
      action={{label: 'All steps', onPress: () => focusField('stepKeys')}}
      style={!hasProcedure && styles.hidden}>
      <StepLine />
    </Field>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  // The form does not move when the pills arrive.
  line: {minHeight: MIN_TOUCH_SIZE},
});
