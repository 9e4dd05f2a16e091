import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useDebouncedValue} from '../../components/hooks/useDebouncedValue';
import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {useServices} from '../../state/services';
import {SPACING} from '../../theme/tokens';

/** Next leads to `emptyField`. Save leads to `invalidField`, or else calls `onSave`. */
export function FormFooter({emptyField, invalidField, onFocusField, onSave}) {
  const {haptics} = useServices();
  const [saveCase, isSaving] = useAsyncAction(async () => {
    await onSave();
    haptics.playEffect('success');
  });
  // Most saves end before a spinner could be seen.
  const isSaveSlow = useDebouncedValue(isSaving) && isSaving;

  function submitForm() {
    if (invalidField) {
      haptics.playEffect('error');
      onFocusField(invalidField);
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
          onPress={() => onFocusField(emptyField)}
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
