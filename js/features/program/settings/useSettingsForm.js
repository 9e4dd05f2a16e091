import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';

/** Returns a useSubmitForm result that saves the program settings in `defaultValues` and then calls `onSaved`. */
export function useSettingsForm(defaultValues, onSaved) {
  const updateSettings = useApiMutation('PATCH', '/program/settings');
  return useSubmitForm({
    defaultValues,
    async onSubmit(body) {
      await updateSettings({body}, 'Settings saved');
      onSaved();
    },
  });
}
