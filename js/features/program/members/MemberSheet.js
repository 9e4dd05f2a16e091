import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {Banner} from '../../../components/status/Banner';
import {isFacultyRole} from '../../../domain/account/memberRoles';
import {usePermission} from '../../../session/usePermission';
import {useEditForm} from '../useEditForm';
import {useAssignmentDefaults} from './roleAssignment';
import {RoleFields} from './RoleFields';
import {useExclusionNotice} from './useExclusionNotice';

const REMOVAL_EFFECTS = {
  fellow: 'They won’t be able to log new cases, but can still read and export their own log.',
  attending: 'They lose access to the program. Their answers stay, and open requests go back to the director.',
  director: 'They lose access to the program. Their answers stay, and their invitations to staff and faculty end.',
  coordinator: 'They lose access to the program, and their invitations to staff and faculty end.',
};

export function MemberSheet({member, onDismiss}) {
  const canLinkAttendings = usePermission('link_attendings');
  const updateMember = useApiMutation('PUT', '/program/members/{memberId}');
  const deleteMember = useApiMutation('DELETE', '/program/members/{memberId}');
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const path = {memberId: member.id};
  const {fellowshipStart, fellowshipEnd, facultyName, needsConfirmation} = member;
  const defaultValues = useAssignmentDefaults(member);
  const form = useEditForm({
    values: {role: member.role, fellowshipStart, fellowshipEnd, facultyName, needsConfirmation},
    defaultValues,
    async onSubmit(body) {
      await updateMember({path, body}, `${member.displayName} updated`);
      onDismiss();
    },
  });
  const role = useWatch({control: form.control, name: 'role'});
  const exclusionNotice = useExclusionNotice(form, member);
  const isLeavingFellowship = member.role === 'fellow' && role !== 'fellow';
  const isConfirmingName = member.needsConfirmation && canLinkAttendings && isFacultyRole(role);

  async function removeMember() {
    await deleteMember({path}, `${member.displayName} removed`);
    onDismiss();
  }

  if (isRemovalOpen) {
    return (
      <ConfirmSheet
        title={`Remove ${member.displayName}?`}
        message={REMOVAL_EFFECTS[member.role]}
        confirmLabel="Remove member"
        isDestructive
        onConfirm={removeMember}
        onDismiss={() => setIsRemovalOpen(false)}
      />
    );
  }
  return (
    <FormSheet
      title={member.displayName}
      submitLabel={exclusionNotice ? 'Save anyway' : 'Save'}
      notice={exclusionNotice}
      form={form}
      alternative={{
        label: 'Remove from program',
        icon: 'account-remove-outline',
        onPress: () => setIsRemovalOpen(true),
      }}
      onDismiss={onDismiss}>
      <Text selectable color="textMuted">
        {member.email}
      </Text>
      <RoleFields
        form={form}
        email={member.email}
        isFacultyNameEditable={canLinkAttendings || !isFacultyRole(member.role)}
      />
      {isConfirmingName && (
        <Banner tone="warning" message="A coordinator added them. Saving confirms this name, so check it first." />
      )}
      {isLeavingFellowship && <Banner tone="warning" message={REMOVAL_EFFECTS.fellow} />}
    </FormSheet>
  );
}
