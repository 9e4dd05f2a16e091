import {createSelector} from '@reduxjs/toolkit';
import {memo, useRef} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {Pill, PillScroller} from '../../components/controls/Pill';
import {TextField} from '../../components/forms/TextField';
import {Stack} from '../../components/layout/Layout';
import {listDiagnoses} from '../../domain/cases/suggestions';
import {searchItems} from '../../domain/text/text';
import {selectCases, selectProcedure} from '../../sync/recordSelectors';
import {FieldFrame} from './FieldFrame';

const selectDiagnoses = createSelector([selectCases, selectProcedure], listDiagnoses);

const SuggestionPill = memo(({diagnosis, onChange}) => {
  function selectDiagnosis() {
    Keyboard.dismiss();
    onChange({diagnosis});
  }

  return <Pill label={diagnosis} onPress={selectDiagnosis} />;
});

/** Offers the procedure's diagnoses until one is chosen. Those that contain the typed text come first. */
export const DiagnosisField = memo(({procedureId, diagnosis, error, onChange}) => {
  const inputRef = useRef(null);
  const diagnoses = useSelector((state) => (procedureId ? selectDiagnoses(state, procedureId) : []), shallowEqual);
  const isChosen = diagnoses.includes(diagnosis);
  const suggestions = isChosen ? [] : [...new Set([...searchItems(diagnoses, diagnosis, String), ...diagnoses])];
  const clearButton = {label: 'Clear diagnosis', icon: 'close', onPress: () => onChange({diagnosis: ''})};

  return (
    <FieldFrame field="diagnosis" error={error} focusRef={inputRef}>
      <Stack gap="sm">
        <TextField
          ref={inputRef}
          label="Diagnosis"
          placeholder={diagnoses.length > 0 ? 'Type or pick below' : 'Type a diagnosis'}
          value={diagnosis}
          error={error}
          button={isChosen && clearButton}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(text) => onChange({diagnosis: text})}
        />
        {suggestions.length > 0 && (
          <PillScroller resetKey={procedureId}>
            {suggestions.map((suggestion) => (
              <SuggestionPill key={suggestion} diagnosis={suggestion} onChange={onChange} />
            ))}
          </PillScroller>
        )}
      </Stack>
    </FieldFrame>
  );
});
