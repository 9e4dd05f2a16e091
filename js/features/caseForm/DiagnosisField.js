import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Pill, PillScroller} from '../../components/controls/Pill';
import {TextField} from '../../components/forms/TextField';
import {Stack} from '../../components/layout/Layout';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';
import {listDiagnoses} from '../../domain/cases/suggestions';
import {selectCases, selectProcedureLookup} from '../../sync/recordSelectors';

export function DiagnosisField({values: {procedureId, diagnosis}, errors, inputRefs, setField}) {
  const cases = useSelector(selectCases);
  const getProcedure = useSelector(selectProcedureLookup);
  const suggestions = useMemo(
    () => (procedureId ? listDiagnoses(cases, getProcedure(procedureId)) : []),
    [cases, getProcedure, procedureId],
  );

  function selectSuggestion(suggestion) {
    Keyboard.dismiss();
    setField('diagnosis', suggestion);
  }

  return (
    <Stack gap="sm">
      <TextField
        ref={inputRefs.diagnosis}
        label="Diagnosis"
        placeholder={suggestions.length > 0 ? 'Type or pick below' : 'Type a diagnosis'}
        value={diagnosis}
        error={errors.diagnosis}
        maxLength={MAX_LENGTHS.diagnosis}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => setField('diagnosis', text)}
      />
      {suggestions.length > 0 && (
        <PillScroller key={procedureId}>
          {suggestions.map((suggestion) => (
            <Pill
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === diagnosis}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </PillScroller>
      )}
    </Stack>
  );
}
