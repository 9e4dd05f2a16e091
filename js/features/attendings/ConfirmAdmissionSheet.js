import {useController, useWatch} from 'react-hook-form';
import {Text} from '../../components/content/Text';
import {Field} from '../../components/forms/Field';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {RowGroup} from '../../components/layout/Card';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {formatCount} from '../../domain/text/formatting';
import {describeAdmission} from './changePreviews';
import {ChangeSheet} from './ChangeSheet';
import {validateName} from './directoryNames';
import {NameField} from './NameField';

function ClaimField({control, attendings}) {
  const {field} = useController({control, name: 'claimedMemberId'});
  const label = 'Already listed without an account?';
  return (
    <Field label={label} role="radiogroup" aria-label={label}>
      <RowGroup>
        <OptionRow title="No, a new attending" isSelected={field.value === null} onPress={() => field.onChange(null)} />
        {attendings.map(({id, name, caseCount}) => (
          <OptionRow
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
      await postConfirmation({path: {id: admission.memberId}, body}, 'Attending confirmed');
      onDismiss();
    },
  });
  const preview = describeAdmission(useWatch({control: form.control}), directory);
  const accountless = directory.faculty.filter(({status}) => status === 'no_account');
  return (
    <ChangeSheet title="Confirm attending" form={form} preview={preview} submitLabel="Confirm" onDismiss={onDismiss}>
      <Text color="textMuted">
        A coordinator admitted <Text weight="semibold">{admission.email}</Text>. Once you confirm, they see the cases
        and feedback requests that carry this name.
      </Text>
      <NameField form={form} name="fullName" label="Full name" validate={validateName} />
      {accountless.length > 0 && <ClaimField control={form.control} attendings={accountless} />}
    </ChangeSheet>
  );
}
