import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {DEFAULT_STARTERS, parseStarters, validateStarters} from '../../../domain/feedback/commentStarters';
import {saveUserValue, selectUserValue} from '../../../storage/userValues';

const STARTERS_KEY = 'local/commentStarters';

export const selectStarters = (state) => selectUserValue(state, STARTERS_KEY) ?? DEFAULT_STARTERS;

/** Edits the signed-in user's comment starters, which stay on this device. */
export function StartersSheet({onDismiss}) {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    defaultValues: {text: useSelector(selectStarters).join('\n')},
    async onSubmit({text}) {
      await dispatch(saveUserValue(STARTERS_KEY, parseStarters(text)));
      onDismiss();
    },
  });
  const resetStarters = () =>
    form.setValue('text', DEFAULT_STARTERS.join('\n'), {shouldDirty: true, shouldValidate: true});
  return (
    <FormSheet title="Comment starters" form={form} submitLabel="Save starters" onDismiss={onDismiss}>
      <FormField
        multiline
        control={form.control}
        name="text"
        label="One starter on each line"
        action={{label: 'Reset', onPress: resetStarters}}
        hint="End a line with … to finish that sentence each time you use it."
        rules={{validate: validateStarters}}
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({input: {minHeight: 200, lineHeight: 24}});
