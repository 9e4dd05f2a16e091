// The sheets in which staff type a name.
import {useController, useWatch} from 'react-hook-form';
import {useApiMutation} from '../../api/hooks';
import {RowGroup} from '../../components/Card';
import {Field} from '../../components/Field';
import {FormField} from '../../components/FormField';
import {OptionRow} from '../../components/OptionSheet';
import {Text} from '../../components/Text';
import {normalizeName} from '../../domain/attendingNames';
import {MAX_LENGTHS} from '../../domain/caseValidation';
import {formatCount} from '../../domain/formatting';
import {ChangeSheet, useChangeForm} from './ChangeSheet';
import {countAdmittedCases, describeLink, findNameOwner} from './movedRecords';

const validateName = (name) => (normalizeName(name) ? undefined : 'Enter a name.');

function validateUnlinkedName(name, directory) {
  const owner = findNameOwner(name, directory);
  return owner ? `This name is already linked to ${owner.name}.` : validateName(name);
}

function NameField({form, validate, ...props}) {
  return (
    <FormField
      control={form.control}
      maxLength={MAX_LENGTHS.attendingName}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      rules={{validate}}
      onSubmitEditing={form.submitForm}
      {...props}
    />
  );
}

export function AddVariationSheet({member, directory, onDismiss}) {
  const [postVariation] = useApiMutation('POST', '/attendings/{id}/variations');
  const form = useChangeForm({
    defaultValues: {name: ''},
    async applyChange(body) {
      await postVariation({params: {path: {id: member.id}}, body});
      return `Linked to ${member.name}`;
    },
    onDismiss,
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

export function AddAttendingSheet({initialName = '', directory, onDismiss}) {
  const [postAttending] = useApiMutation('POST', '/attendings');
  const form = useChangeForm({
    defaultValues: {fullName: initialName},
    async applyChange(body) {
      await postAttending({body});
      return 'Attending added';
    },
    onDismiss,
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
  const [postConfirmation] = useApiMutation('POST', '/attendings/{id}/confirmation');
  const form = useChangeForm({
    defaultValues: {fullName: admission.fullName, claimedMemberId: admission.claimedMemberId},
    async applyChange(body) {
      await postConfirmation({params: {path: {id: admission.memberId}}, body});
      return 'Attending confirmed';
    },
    onDismiss,
  });
  const caseCount = countAdmittedCases(useWatch({control: form.control}), directory);
  const accountless = directory.faculty.filter(({status}) => status === 'no_account');
  return (
    <ChangeSheet
      title="Confirm attending"
      form={form}
      preview={`${formatCount(caseCount, 'past case')} will move to this attending.`}
      submitLabel="Confirm"
      onDismiss={onDismiss}>
      <Text color="textMuted">
        A coordinator admitted <Text weight="semibold">{admission.email}</Text>. Once you confirm, they see the cases
        and feedback requests that carry this name.
      </Text>
      <NameField form={form} name="fullName" label="Full name" validate={validateName} />
      {accountless.length > 0 && <ClaimField control={form.control} attendings={accountless} />}
    </ChangeSheet>
  );
}
