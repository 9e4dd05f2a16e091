import {useWatch} from 'react-hook-form';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ChangeSheet} from '../feedback/routing/ChangeSheet';
import {describeLink} from './changePreviews';
import {validateUnlinkedName} from './directoryNames';
import {NameField} from './NameField';

export function AddVariationSheet({member, directory, onDismiss}) {
  const postVariation = useApiMutation('POST', '/attendings/{id}/variations');
  const form = useSubmitForm({
    defaultValues: {name: ''},
    async onSubmit(body) {
      await postVariation({path: {id: member.id}, body}, `Linked to ${member.name}`);
      onDismiss();
    },
  });
  const name = useWatch({control: form.control, name: 'name'});
  const preview = !validateUnlinkedName(name, directory) && describeLink(name, directory, member.name);
  return (
    <ChangeSheet
      title="Add a variation"
      form={form}
      preview={preview}
      submitLabel="Add variation"
      onDismiss={onDismiss}>
      <NameField
        autoFocus
        form={form}
        name="name"
        label="Spelling"
        hint={`Another way that fellows type ${member.name}. Titles, capitals, accents and punctuation don’t matter.`}
        validate={(value) => validateUnlinkedName(value, directory)}
      />
    </ChangeSheet>
  );
}
