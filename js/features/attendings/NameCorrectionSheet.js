import {useApiMutation} from '../../components/hooks/useApiMutation';
import {usePermission} from '../../session/usePermission';
import {ChangeSheet} from '../feedback/routing/ChangeSheet';
import {useEditForm} from '../program/useEditForm';
import {describeLink} from './changePreviews';
import {findNameOwner, validateUnlinkedName} from './directoryNames';
import {NameField} from './NameField';

export function NameCorrectionSheet({member, directory, onDismiss}) {
  const canLink = usePermission('link_attendings');
  const putName = useApiMutation('PUT', '/attendings/{id}/name');
  const currentName = (directory.faculty.find(({id}) => id === member.id) ?? member).name;
  const isNewVariation = (name) => findNameOwner(name, directory)?.id !== member.id;
  const form = useEditForm({
    values: {fullName: currentName},
    async onSubmit(body) {
      const isWaiting = !canLink && isNewVariation(body.fullName);
      await putName({path: {id: member.id}, body}, isWaiting ? 'Sent to the director to confirm' : 'Name corrected');
      onDismiss();
    },
  });
  const fullName = form.watch('fullName');
  const effect = canLink
    ? describeLink(fullName, directory, 'this attending')
    : 'The program director confirms a new name first.';
  return (
    <ChangeSheet
      title="Correct name"
      form={form}
      preview={!validateUnlinkedName(fullName, directory) && effect}
      submitLabel="Save name"
      onDismiss={onDismiss}>
      <NameField
        autoFocus
        form={form}
        name="fullName"
        label="Full name"
        hint="Fellows choose this name, and reports show it. Cases under the old name stay linked."
        validate={(name) => (isNewVariation(name) ? validateUnlinkedName(name, directory) : undefined)}
      />
    </ChangeSheet>
  );
}
