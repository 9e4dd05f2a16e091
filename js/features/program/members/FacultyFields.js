import {useController, useWatch} from 'react-hook-form';
import {useApiQuery} from '../../../api/hooks';
import {PillGroup} from '../../../components/controls/Pill';
import {Field} from '../../../components/forms/Field';
import {FormField} from '../../../components/forms/FormField';
import {Banner} from '../../../components/status/Banner';
import {findNamesake} from '../../../domain/setup/rosterReview';
import {listNamedOptions} from '../../../domain/text/labels';
import {usePermission} from '../../../session/usePermission';
import {NamesakeField} from './NamesakeField';

const NO_CLAIM_OPTION = {value: null, label: 'Someone new'};

export function FacultyFields({form: {control, setValue}, email}) {
  const canLinkAttendings = usePermission('link_attendings');
  const query = useApiQuery('/program/claimable-attendings');
  const attendings = query.currentData?.items ?? [];
  const claim = useController({control, name: 'claimedMemberId', rules: {deps: 'facultyName'}});
  const facultyName = useWatch({control, name: 'facultyName'});
  const identifiedAttendings = query.currentData?.identifiedAttendings ?? [];
  const namesake =
    findNamesake(facultyName, email, identifiedAttendings) ??
    identifiedAttendings.find(({id}) => id === claim.field.value);

  function validateName(name, {claimedMemberId}) {
    if (!name.trim()) {
      return 'Enter their full name.';
    }
    const owner = findNamesake(name, email, identifiedAttendings);
    return !owner || owner.id === claimedMemberId || 'Two attendings can’t share a name.';
  }

  function claimAttending(memberId) {
    if (memberId) {
      setValue('facultyName', attendings.find(({id}) => id === memberId).name, {shouldValidate: true});
    } else if (claim.field.value) {
      // The server also claims an attending by name, so their name is cleared with the choice.
      setValue('facultyName', '');
    }
    claim.field.onChange(memberId);
  }

  return (
    <>
      {query.error && !query.currentData && (
        <Banner
          tone="warning"
          message="Couldn’t check who is already listed on Attendings."
          action={{label: 'Retry', onPress: query.refetch}}
        />
      )}
      {attendings.length > 0 && (
        <Field label="Already listed on Attendings?" hint="Choose them so that their cases carry over.">
          <PillGroup
            label="Already listed on Attendings?"
            options={[NO_CLAIM_OPTION, ...listNamedOptions(attendings)]}
            value={claim.field.value}
            onChange={claimAttending}
          />
        </Field>
      )}
      <FormField
        control={control}
        name="facultyName"
        label="Full name"
        hint="Cases and feedback requests with this name go to them."
        maxLength={80}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        rules={{validate: validateName}}
      />
      {namesake && (
        <NamesakeField
          key={namesake.id}
          namesake={namesake}
          isClaimed={namesake.id === claim.field.value}
          onClaim={claim.field.onChange}
        />
      )}
      {!canLinkAttendings && (
        <Banner message="The program director confirms this name before any case or request goes to them." />
      )}
    </>
  );
}
