import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useEditForm} from '../useEditForm';

/** Returns a useEditForm result that saves the program settings in `values` and then calls `onSaved`. */
export function useSettingsForm(values, onSaved) {
  const updateSettings = useApiMutation('PATCH', '/program/settings');
  return useEditForm({
    values,
    async onSubmit(body) {
      await updateSettings({body}, 'Settings saved');
      onSaved();
    },
  });
}
