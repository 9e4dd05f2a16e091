import {useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Screen} from '../../components/layout/Screen';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {listEmptyFields, validateCase} from '../../domain/cases/caseValidation';
import {DEIDENTIFICATION_MESSAGE} from '../../domain/text/deidentification';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';
import {SPACING} from '../../theme/tokens';
import {DiagnosisField} from './DiagnosisField';
import {FeedbackRequestFields} from './FeedbackRequestFields';
import {FieldPicker} from './FieldPicker';
import {FieldRows} from './FieldRows';
import {ProcedureField} from './ProcedureField';
import {RoleField} from './RoleField';

/**
 * The controlled form of Log case and Edit case. `onChange` receives only the changed values, and `onSave` is called
 * only while `values` are valid.
 */
export function CaseForm({
  title,
  actions,
  notices,
  programId,
  values,
  acceptedValues,
  isRoleCarriedOver,
  canRequestFeedback,
  onChange,
  onSave,
}) {
  const fellowship = useSelector((state) => selectProgramFellowship(state, programId));
  const today = useSelector(selectToday);
  const scrollRef = useRef(null);
  const inputRefs = {diagnosis: useRef(null), patientCode: useRef(null), note: useRef(null)};
  // The field whose picker is open, or that Next has highlighted.
  const [activeField, setActiveField] = useState(null);
  const [saveCase, isSaving] = useAsyncAction(
    onSave,
    'Couldn’t save this case on the device. Free up space and try again.',
  );

  const emptyFields = listEmptyFields(values);
  const [nextField] = emptyFields;
  // Next leads to the empty fields, so only a field with a value shows an error.
  const allErrors = validateCase(values, {fellowship, today, acceptedValues});
  const errors = Object.fromEntries(Object.entries(allErrors).filter(([field]) => !emptyFields.includes(field)));

  function focusField(field) {
    setActiveField(field);
    if (inputRefs[field]) {
      inputRefs[field].current.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  function submitForm() {
    const [invalidField] = Object.keys(errors);
    if (invalidField) {
      focusField(invalidField);
    } else {
      saveCase();
    }
  }

  const setField = (field, value) => onChange({[field]: value});
  const fieldProps = {values, errors, inputRefs, setField, focusField};
  const footer = (
    <>
      {nextField && (
        <Button
          label={`Next: ${CASE_FIELDS[nextField].label}`}
          trailingIcon="arrow-right"
          onPress={() => focusField(nextField)}
          style={styles.nextButton}
        />
      )}
      <Button
        label="Save"
        isDisabled={Boolean(nextField)}
        isLoading={isSaving}
        onPress={submitForm}
        style={styles.saveButton}
      />
    </>
  );

  return (
    <Screen isModal title={title} actions={actions} footer={footer} scrollRef={scrollRef}>
      {notices}
      <ProcedureField {...fieldProps} />
      <DiagnosisField {...fieldProps} />
      <RoleField
        {...fieldProps}
        isActive={activeField === 'role'}
        isCarriedOver={isRoleCarriedOver}
        scrollRef={scrollRef}
      />
      <FieldRows {...fieldProps} />
      {canRequestFeedback && <FeedbackRequestFields {...fieldProps} />}
      <Text variant="caption" color="textMuted" align="center">
        {DEIDENTIFICATION_MESSAGE}
      </Text>
      <FieldPicker
        field={activeField}
        programId={programId}
        value={values[activeField]}
        onSelect={(value) => setField(activeField, value)}
        onDismiss={() => setActiveField(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextButton: {flexGrow: 3, flexShrink: 1, paddingHorizontal: SPACING.lg},
  saveButton: {flexGrow: 1},
});
