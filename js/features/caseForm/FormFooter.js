import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useDebouncedValue} from '../../components/hooks/useDebouncedValue';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {useServices} from '../../state/services';
import {SPACING} from '../../theme/tokens';
import {useFormContext, useFormState} from './formHooks';

/** Next leads to the first empty field. Save leads to the first invalid field, or else calls `onSave`. */
export function FormFooter({onSave}) {
  const {getState, focusField} = useFormContext();
  const emptyField = useFormState(({emptyFields}) => emptyFields[0]);
  const {haptics} = useServices();
  const [saveCase, isSaving] = useAsyncAction(async () => {
    await onSave();
    haptics.playEffect('success');
  });
  // Most saves end before a spinner could be seen.
  const isSaveSlow = useDebouncedValue(isSaving) && isSaving;

  function submitForm() {
    const [invalidField] = Object.keys(getState().errors);
    if (invalidField) {
      haptics.playEffect('error');
      focusField(invalidField);
    } else {
      saveCase();
    }
  }

  return (
    <>
      {emptyField && (
        <Button
          label={`Next: ${CASE_FIELDS[emptyField].label}`}
          trailingIcon="arrow-right"
          onPress={() => focusField(emptyField)}
          style={styles.nextButton}
        />
      )}
      <Button
        label="Save"
        isDisabled={Boolean(emptyField)}
        isLoading={isSaveSlow}
        onPress={submitForm}
        style={styles.saveButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nextButton: {flexGrow: 3, flexShrink: 1, paddingHorizontal: SPACING.lg},
  saveButton: {flexGrow: 1},
});
