import {useWatch} from 'react-hook-form';
import {Text} from '../../components/content/Text';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {ChangeSheet} from '../feedback/routing/ChangeSheet';
import {describeLink} from './changePreviews';
import {validateUnlinkedName} from './directoryNames';
import {NameField} from './NameField';

export function AddAttendingSheet({initialName = '', directory, onDismiss}) {
  const postAttending = useApiMutation('POST', '/attendings');
  const form = useSubmitForm({
    defaultValues: {fullName: initialName},
    async onSubmit(body) {
      await postAttending({body}, 'Attending added');
      onDismiss();
    },
  });
  const fullName = useWatch({control: form.control, name: 'fullName'});
  const preview = !validateUnlinkedName(fullName, directory) && describeLink(fullName, directory, 'this attending');
  return (
    <ChangeSheet
      title="Add an attending"
      form={form}
      preview={preview}
      submitLabel="Add attending"
      onDismiss={onDismiss}>
      <Text color="textMuted">
        Their cases are counted together, even without an account. To let them answer feedback requests, invite them
        afterward.
      </Text>
      <NameField
        autoFocus
        form={form}
        name="fullName"
        label="Full name"
        validate={(value) => validateUnlinkedName(value, directory)}
      />
    </ChangeSheet>
  );
}
