import {useWatch} from 'react-hook-form';
import {useApiMutation} from '../../api/hooks';
import {ChangeSheet, useChangeForm} from './ChangeSheet';
import {FacultyPicker} from './FacultyPicker';
import {describeLink} from './movedRecords';

export function LinkNameSheet({unlinkedName: {name, suggestedMemberIds}, directory, openSheet, onDismiss}) {
  const [postVariation] = useApiMutation('POST', '/attendings/{id}/variations');
  const getMemberName = (memberId) => directory.faculty.find(({id}) => id === memberId)?.name;
  const form = useChangeForm({
    defaultValues: {memberId: suggestedMemberIds[0] ?? null},
    async applyChange({memberId}) {
      await postVariation({params: {path: {id: memberId}}, body: {name}});
      return `Linked to ${getMemberName(memberId)}`;
    },
    onDismiss,
  });
  const memberName = getMemberName(useWatch({control: form.control, name: 'memberId'}));
  return (
    <ChangeSheet
      title={`Link “${name}”`}
      form={form}
      preview={memberName && describeLink(name, directory, memberName)}
      submitLabel="Link name"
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
