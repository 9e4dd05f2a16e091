import {useController} from 'react-hook-form';
import {Field} from '../../components/Field';
import {PillGroup} from '../../components/Pill';
import {listOptions, MEMBER_ROLE_LABELS} from '../../domain/labels';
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
  const {field: role} = useController({control: form.control, name: 'role'});
  const options = listOptions(MEMBER_ROLE_LABELS).filter(({value}) => canManageRole(value));
  return (
    <>
      <Field label="Role" hint={ROLE_DESCRIPTIONS[role.value]}>
        <PillGroup label="Role" options={options} value={role.value} onChange={role.onChange} />
      </Field>
      {role.value === 'fellow' && <FellowshipDateFields control={form.control} />}
      {isFacultyRole(role.value) && isFacultyNameEditable && <FacultyFields form={form} />}
    </>
  );
}
