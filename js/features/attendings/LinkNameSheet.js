import {useState} from 'react';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ChangeSheet} from '../feedback/routing/ChangeSheet';
import {FacultyPicker} from '../feedback/routing/FacultyPicker';
import {describeLink} from './changePreviews';

export function LinkNameSheet({unlinkedName: {name, suggestedMemberIds}, directory, openSheet, onDismiss}) {
  const postVariation = useApiMutation('POST', '/attendings/{id}/variations');
  const [memberId, setMemberId] = useState(suggestedMemberIds[0]);
  const memberName = directory.faculty.find(({id}) => id === memberId)?.name;
  const form = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      await postVariation({path: {id: memberId}, body: {name}}, `Linked to ${memberName}`);
      onDismiss();
    },
  });
  return (
    <ChangeSheet
      title={`Link “${name}”`}
      form={form}
      preview={memberName && describeLink(name, directory, memberName)}
      submitLabel="Link name"
      isSubmitDisabled={!memberName}
      alternative={{label: 'Add as a new attending', onPress: () => openSheet('addAttending', {initialName: name})}}
      onDismiss={onDismiss}>
      <FacultyPicker
        label="Who is this?"
        faculty={directory.faculty}
        suggestedIds={suggestedMemberIds}
        value={memberId}
        onChange={setMemberId}
      />
    </ChangeSheet>
  );
}
