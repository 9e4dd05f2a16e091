import {memo, useRef} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {Pill, PillScroller} from '../../components/controls/Pill';
import {TextField} from '../../components/forms/TextField';
import {useBackgroundValue} from '../../components/hooks/useBackgroundValue';
import {Stack} from '../../components/layout/Layout';
import {searchItems} from '../../domain/text/text';
import {FieldFrame} from './FieldFrame';
import {useFieldError, useFieldValue, useFormContext} from './formHooks';
import {selectDiagnoses} from './suggestionSelectors';

const SuggestionPill = memo(({diagnosis}) => {
  const {changeValues} = useFormContext();

  function selectDiagnosis() {
    Keyboard.dismiss();
    changeValues({diagnosis});
  }

  return <Pill label={diagnosis} onPress={selectDiagnosis} />;
});

/** Offers the procedure's diagnoses until one is chosen. Those that contain the typed text come first. */
const DiagnosisInput = memo(({procedureId}) => {
  const {changeValues} = useFormContext();
  const diagnosis = useFieldValue('diagnosis');
  const error = useFieldError('diagnosis');
  const inputRef = useRef(null);
  const diagnoses = useSelector((state) => (procedureId ? selectDiagnoses(state, procedureId) : []), shallowEqual);
  const isChosen = diagnoses.includes(diagnosis);
  const suggestions = isChosen ? [] : [...new Set([...searchItems(diagnoses, diagnosis, String), ...diagnoses])];
  const clearButton = {label: 'Clear diagnosis', icon: 'close', onPress: () => changeValues({diagnosis: ''})};

  return (
    <FieldFrame field="diagnosis" focusRef={inputRef}>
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
          onChangeText={(text) => changeValues({diagnosis: text})}
        />
        {suggestions.length > 0 && (
          <PillScroller resetKey={procedureId}>
            {suggestions.map((suggestion) => (
              <SuggestionPill key={suggestion} diagnosis={suggestion} />
            ))}
          </PillScroller>
        )}
      </Stack>
    </FieldFrame>
  );
});

/** The suggestions render in the background, so that the tap on a procedure is answered first. */
export function DiagnosisField() {
  const procedureId = useBackgroundValue(useFieldValue('procedureId'));
  return <DiagnosisInput procedureId={procedureId} />;
}
