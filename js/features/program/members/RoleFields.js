import {useWatch} from 'react-hook-form';
import {PillField} from '../../../components/forms/PillField';
import {isFacultyRole} from '../../../domain/account/memberRoles';
import {listOptions, MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {FacultyFields} from './FacultyFields';
import {FellowshipDateFields} from './FellowshipDateFields';
import {ROLE_DESCRIPTIONS, useRoleAccess} from './roleAssignment';

const DETAIL_FIELDS = ['fellowshipStart', 'fellowshipEnd', 'facultyName', 'claimedMemberId'];

/** A role and the details that it needs, for the person with `email`. `form` holds useAssignmentDefaults' values. */
export function RoleFields({form, email, isFacultyNameEditable = true}) {
  const canManageRole = useRoleAccess();
  const role = useWatch({control: form.control, name: 'role'});
  const options = listOptions(MEMBER_ROLE_LABELS).filter(({value}) => canManageRole(value));
  // A form keeps the error of a field that the new role unmounts.
  const clearDetailErrors = () => form.clearErrors(DETAIL_FIELDS);
  return (
    <>
      <PillField
        control={form.control}
        name="role"
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={options}
        rules={{required: 'Choose a role.', onChange: clearDetailErrors}}
      />
      {role === 'fellow' && <FellowshipDateFields control={form.control} />}
      {isFacultyRole(role) && isFacultyNameEditable && <FacultyFields form={form} email={email} />}
    </>
  );
}
