import {useState} from 'react';
import {FormField} from '../../../components/forms/FormField';
import {requireText} from '../../../components/forms/formRules';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useEditForm} from '../useEditForm';

/** Renames or archives `location`, or creates it if it has no id. */
export function LocationSheet({location, onDismiss}) {
  const createLocation = useApiMutation('POST', '/program/locations');
  const updateLocation = useApiMutation('PATCH', '/program/locations/{locationId}');
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const isNew = location.id === undefined;
  const path = {locationId: location.id};
  const form = useEditForm({
    values: {name: location.name},
    async onSubmit(body) {
      await (isNew
        ? createLocation({body: {name: body.name}}, 'Location added')
        : updateLocation({path, body}, 'Location saved'));
      onDismiss();
    },
  });

  async function archiveLocation() {
    await updateLocation({path, body: {archived: true}}, `${location.name} archived`);
    onDismiss();
  }

  if (isArchiveOpen) {
    return (
      <ConfirmSheet
        title={`Archive ${location.name}?`}
        message="It leaves the fellows’ list. Cases already logged there keep it, and you can restore it at any time."
        confirmLabel="Archive location"
        onConfirm={archiveLocation}
        onDismiss={() => setIsArchiveOpen(false)}
      />
    );
  }
  return (
    <FormSheet
      title={isNew ? 'New location' : 'Edit location'}
      submitLabel={isNew ? 'Add location' : 'Save'}
      form={form}
      alternative={!isNew && {label: 'Archive', icon: 'archive-outline', onPress: () => setIsArchiveOpen(true)}}
      onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint={isNew ? 'A hospital, surgery center or clinic.' : 'A new name also shows on past cases.'}
        maxLength={80}
        autoFocus={isNew}
        autoCapitalize="words"
        enterKeyHint="done"
        rules={requireText('Enter a name.')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
