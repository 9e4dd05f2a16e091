import {useWatch} from 'react-hook-form';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {describeLink} from './changePreviews';
import {ChangeSheet} from './ChangeSheet';
import {FacultyPicker} from './FacultyPicker';

export function LinkNameSheet({unlinkedName: {name, suggestedMemberIds}, directory, openSheet, onDismiss}) {
  const postVariation = useApiMutation('POST', '/attendings/{id}/variations');
  const getMemberName = (memberId) => directory.faculty.find(({id}) => id === memberId)?.name;
  const form = useSubmitForm({
    defaultValues: {memberId: suggestedMemberIds[0] ?? null},
    async onSubmit({memberId}) {
      await postVariation({path: {id: memberId}, body: {name}}, `Linked to ${getMemberName(memberId)}`);
      onDismiss();
    },
  });
  const memberName = getMemberName(useWatch({control: form.control, name: 'memberId'}));
  return (
    <ChangeSheet
      title={`Link “${name}”`}
      form={form}
      hasChanges={false}
      preview={memberName && describeLink(name, directory, memberName)}
      submitLabel="Link name"
      isSubmitDisabled={!memberName}
      alternative={{label: 'Add as a new attending', onPress: () => openSheet('addAttending', {initialName: name})}}
      onDismiss={onDismiss}>
      <FacultyPicker
        control={form.control}
        label="Who is this?"
        faculty={directory.faculty}
        suggestedIds={suggestedMemberIds}
      />
    </ChangeSheet>
  );
}
