import {useController, useWatch} from 'react-hook-form';
import {Text} from '../../components/content/Text';
import {Field} from '../../components/forms/Field';
import {RadioRow} from '../../components/forms/RadioRow';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {RowGroup} from '../../components/layout/Card';
import {formatCount} from '../../domain/text/formatting';
import {ChangeSheet} from '../feedback/routing/ChangeSheet';
import {describeAdmission} from './changePreviews';
import {validateName} from './directoryNames';
import {NameField} from './NameField';

const COORDINATOR_ACTIONS = {joined: 'admitted', invited: 'invited', renamed: 'corrected the name of'};

function ClaimField({control, attendings}) {
  const {field} = useController({control, name: 'claimedMemberId'});
  const label = 'Already listed?';
  return (
    <Field label={label} role="radiogroup" aria-label={label}>
      <RowGroup>
        <RadioRow title="No, a new attending" isSelected={field.value === null} onPress={() => field.onChange(null)} />
        {attendings.map(({id, name, caseCount}) => (
          <RadioRow
            key={id}
            title={name}
            subtitle={formatCount(caseCount, 'case')}
            isSelected={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

export function ConfirmAdmissionSheet({admission, directory, onDismiss}) {
  const postConfirmation = useApiMutation('POST', '/attendings/{id}/confirmation');
  const form = useSubmitForm({
    defaultValues: {fullName: admission.fullName, claimedMemberId: admission.claimedMemberId},
    async onSubmit(body) {
      await postConfirmation(
        {path: {id: admission.memberId}, body: {...body, email: admission.email}},
        'Attending confirmed',
      );
      onDismiss();
    },
  });
  const preview = describeAdmission(useWatch({control: form.control}), directory);
  const claimable = directory.faculty.filter(
    ({id, status}) => status === 'no_account' || id === admission.claimedMemberId,
  );
  const currentName = directory.faculty.find(({id}) => id === admission.memberId)?.name;

  function keepCurrentName() {
    form.setValue('fullName', currentName);
    return form.submitForm();
  }

  return (
    <ChangeSheet
      title="Confirm attending"
      form={form}
      preview={preview}
      submitLabel="Confirm"
      alternative={admission.kind === 'renamed' && {label: 'Keep the old name', onPress: keepCurrentName}}
      onDismiss={onDismiss}>
      <Text color="textMuted">
        A coordinator {COORDINATOR_ACTIONS[admission.kind]}{' '}
        <Text weight="semibold">{admission.kind === 'renamed' ? currentName : admission.email}</Text>. Once you confirm,
        they see the cases and feedback requests that carry this name.
      </Text>
      <NameField form={form} name="fullName" label="Full name" validate={validateName} />
      {admission.kind === 'joined' && claimable.length > 0 && (
        <ClaimField control={form.control} attendings={claimable} />
      )}
    </ChangeSheet>
  );
}
