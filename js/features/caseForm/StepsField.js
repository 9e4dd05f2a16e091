import {createSelector} from '@reduxjs/toolkit';
import {memo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {CheckPill} from '../../components/cases/CheckPill';
import {PillScroller} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {listSuggestedStepKeys} from '../../domain/cases/stepSuggestions';
import {toggleItem} from '../../domain/collections';
import {sortStepKeys, STEP_LABELS} from '../../domain/operations/steps';
import {selectCases, selectProcedure} from '../../sync/recordSelectors';

const selectSuggestedKeys = createSelector([selectCases, selectProcedure], listSuggestedStepKeys);

/** One line with the chosen steps, followed by those that the fellow most often adds to the procedure. */
export const StepsField = memo(({procedureId, stepKeys, onChange, onFocusField}) => {
  const suggestedKeys = useSelector((state) => selectSuggestedKeys(state, procedureId), shallowEqual);
  // After a tap in the line, it keeps its order, so that no pill moves from under the finger.
  const [lastTap, setLastTap] = useState(null);
  const lineKeys =
    lastTap?.stepKeys === stepKeys ? lastTap.lineKeys : [...new Set([...sortStepKeys(stepKeys), ...suggestedKeys])];

  function toggleStep(key) {
    const nextKeys = sortStepKeys(toggleItem(stepKeys, key));
    setLastTap({stepKeys: nextKeys, lineKeys});
    onChange({stepKeys: nextKeys});
  }

  return (
    <Field label="Also done" action={{label: 'All steps', onPress: () => onFocusField('stepKeys')}}>
      <PillScroller key={procedureId}>
        {lineKeys.map((key) => (
          <CheckPill
            key={key}
            label={STEP_LABELS[key]}
            isSelected={stepKeys.includes(key)}
            onPress={() => toggleStep(key)}
          />
        ))}
      </PillScroller>
    </Field>
  );
});
