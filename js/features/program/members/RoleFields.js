import {PillField} from '../../../components/forms/PillField';
import {listOptions, MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {FacultyFields} from './FacultyFields';
import {FellowshipDateFields} from './FellowshipDateFields';
import {isFacultyRole, useRoleAccess} from './roleAssignment';

const ROLE_DESCRIPTIONS = {
  fellow: 'Logs cases and sees only their own log.',
  attending: 'Answers feedback requests and sees the cases they supervised.',
  director: 'Sees all cases and feedback, and can change or remove any member, including you.',
  coordinator: 'Sees all cases and manages the program. Never sees feedback.',
};

/** A role and the details that it needs. `form` holds the values of buildAssignmentValues. */
export function RoleFields({form, isFacultyNameEditable = true}) {
  const canManageRole = useRoleAccess();
  const role = form.watch('role');
  const options = listOptions(MEMBER_ROLE_LABELS).filter(({value}) => canManageRole(value));
  return (
    <>
      <PillField control={form.control} name="role" label="Role" hint={ROLE_DESCRIPTIONS[role]} options={options} />
      {role === 'fellow' && <FellowshipDateFields control={form.control} />}
      {isFacultyRole(role) && isFacultyNameEditable && <FacultyFields form={form} />}
    </>
  );
}
