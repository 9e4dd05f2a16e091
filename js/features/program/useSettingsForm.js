import {useSubmitForm} from '../../components/useSubmitForm';
import {useProgramMutation} from './useProgramMutation';

/** Returns a useSubmitForm result that saves the program settings in `defaultValues` and then calls `onSaved`. */
export function useSettingsForm(defaultValues, onSaved) {
  const updateSettings = useProgramMutation('PATCH', '/program/settings');
  return useSubmitForm({
    defaultValues,
    async onSubmit(body) {
      await updateSettings({body}, 'Settings saved');
      onSaved();
    },
  });
}
