import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {MenuSheet} from '../../components/MenuSheet';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Thumbnail} from '../../components/Thumbnail';
import {useAsyncAction} from '../../components/useAsyncAction';
import {toCalendarDate} from '../../domain/dates';
import {formatDate, joinDetails} from '../../domain/formatting';
import {MEMBER_ROLE_LABELS} from '../../domain/labels';
import {HeaderAction} from './HeaderAction';
import {InviteSheet} from './InviteSheet';
import {formatFellowshipDates, useRoleAccess} from './roleAssignment';
import {useProgramMutation} from './useProgramMutation';

function describeInvitation(invitation) {
  const {role, facultyName, isExpired, expiresAt} = invitation;
  const roleDetail = role === 'fellow' ? formatFellowshipDates(invitation) : facultyName;
  const expiry = `${isExpired ? 'Expired' : 'Expires'} ${formatDate(toCalendarDate(expiresAt))}`;
  return `${joinDetails(MEMBER_ROLE_LABELS[role], roleDetail)}\n${expiry}`;
}

function InvitationRow({invitation}) {
  const canManageRole = useRoleAccess();
  const sendNewCode = useProgramMutation('POST', '/program/invitations/{invitationId}/resend');
  const revokeInvitation = useProgramMutation('DELETE', '/program/invitations/{invitationId}');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const path = {invitationId: invitation.id};
  const [resendInvitation] = useAsyncAction(() => sendNewCode({path}, `New code sent to ${invitation.email}`));
  const actions = [
    {
      label: 'Resend',
      description: `Sends a new code to ${invitation.email}. The old one stops working.`,
      icon: 'email-sync-outline',
      onPress: resendInvitation,
    },
    {label: 'Revoke', icon: 'email-remove-outline', isDestructive: true, onPress: () => setOpenSheet('revoke')},
  ];
  return (
    <>
      <ListRow
        leading={
          invitation.isExpired ? (
            <Thumbnail icon="clock-alert-outline" tone="warning" />
          ) : (
            <Thumbnail icon="email-outline" />
          )
        }
        title={invitation.email}
        subtitle={describeInvitation(invitation)}
        onPress={canManageRole(invitation.role) ? () => setOpenSheet('menu') : undefined}
      />
      {openSheet === 'menu' && <MenuSheet title="Invitation" actions={actions} onDismiss={closeSheet} />}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          title="Revoke this invitation?"
          message={`The code sent to ${invitation.email} stops working.`}
          confirmLabel="Revoke invitation"
          isDestructive
          onConfirm={() => revokeInvitation({path}, 'Invitation revoked')}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

function InvitationGroup({title, invitations}) {
  return (
    invitations.length > 0 && (
      <Section title={joinDetails(title, invitations.length)}>
        <RowGroup>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

export function InvitationsScreen() {
  const query = useApiQuery('/program/invitations');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const openInvite = () => setIsInviteOpen(true);
  const inviteButton = <HeaderAction label="Invite" icon="account-plus-outline" onPress={openInvite} />;
  return (
    <Screen title="Invitations" width="list" actions={inviteButton} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon="email-plus-outline"
              title="No open invitations"
              message="An invitation stays here until it’s accepted.">
              <Button label="Invite someone" onPress={openInvite} />
            </EmptyState>
          ) : (
            <>
              <InvitationGroup title="Not yet accepted" invitations={items.filter(({isExpired}) => !isExpired)} />
              <InvitationGroup title="Expired" invitations={items.filter(({isExpired}) => isExpired)} />
            </>
          )
        }
      </QueryContent>
      {isInviteOpen && <InviteSheet onDismiss={() => setIsInviteOpen(false)} />}
    </Screen>
  );
}
