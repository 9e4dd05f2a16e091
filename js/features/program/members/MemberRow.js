import {useSelector} from 'react-redux';
import {Avatar} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';
import {joinDetails} from '../../../domain/text/formatting';
import {MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {selectAccount} from '../../../sync/accountSelectors';
import {useIsNarrowLayout} from '../../../theme/layout';
import {useIsWideLayout} from '../../../theme/theme';
import {formatFellowshipDates, useRoleAccess} from './roleAssignment';

function describeRole(member) {
  if (member.role === 'fellow') {
    return formatFellowshipDates(member);
  }
  return joinDetails(MEMBER_ROLE_LABELS[member.role], member.needsConfirmation && 'Director to confirm');
}

export function MemberRow({member, onEdit, onInvite}) {
  const isSelf = member.id === useSelector(selectAccount).membership.id;
  const canManageRole = useRoleAccess();
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  const isActive = member.status === 'active';
  const isEditable = isActive && !isSelf && canManageRole(member.role);
  const subtitle = isActive ? joinDetails(describeRole(member), isWide && member.email) : member.email;
  // A former member's role is not prefilled, so that staff decide their access again.
  const inviteButton = !isActive && (
    <Button
      isCompact
      label="Invite"
      accessibilityLabel={`Invite ${member.displayName} again`}
      variant="subtle"
      onPress={() => onInvite({...member, role: undefined})}
    />
  );
  return (
    <ListRow
      leading={(isActive || !isNarrow) && <Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={subtitle}
      subtitleLineCount={isWide || !isActive ? 1 : undefined}
      trailing={isSelf ? <Badge label="You" /> : undefined}
      action={inviteButton}
      onPress={isEditable ? () => onEdit(member) : undefined}
    />
  );
}
