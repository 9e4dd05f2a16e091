import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {InvitationMenuSheet} from './InvitationActions';
import {InvitationList} from './InvitationList';
import {InviteButton} from './InviteButton';
import {InviteSheet} from './InviteSheet';
import {RevokeInvitationSheet} from './RevokeInvitationSheet';

function InvitationGroups({invitations, onInvite, ...listProps}) {
  if (invitations.length === 0) {
    return (
      <EmptyState
        icon="email-plus-outline"
        title="No open invitations"
        message="An invitation stays here until it’s accepted.">
        <Button label="Invite someone" onPress={onInvite} />
      </EmptyState>
    );
  }
  return (
    <>
      <InvitationList
        title="Not yet accepted"
        invitations={invitations.filter(({isExpired}) => !isExpired)}
        {...listProps}
      />
      <InvitationList title="Expired" invitations={invitations.filter(({isExpired}) => isExpired)} {...listProps} />
    </>
  );
}

export function InvitationsScreen() {
  const query = useApiQuery('/program/invitations');
  const revokeInvitation = useApiMutation('DELETE', '/program/invitations/{invitationId}');
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const [menuInvitation, setMenuInvitation] = useState(null);
  const [invitationToRevoke, setInvitationToRevoke] = useState(null);
  const openInvite = () => setIsInviteOpen(true);
  return (
    <Screen title="Invitations" width="full" actions={<InviteButton onPress={openInvite} />} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {({items}) => (
          <InvitationGroups
            invitations={items}
            onInvite={openInvite}
            onOpenMenu={setMenuInvitation}
            onRevoke={setInvitationToRevoke}
          />
        )}
      </QueryContent>
      {isInviteOpen && <InviteSheet onDismiss={() => setIsInviteOpen(false)} />}
      {menuInvitation && (
        <InvitationMenuSheet
          invitation={menuInvitation}
          onRevoke={setInvitationToRevoke}
          onDismiss={() => setMenuInvitation(null)}
        />
      )}
      {invitationToRevoke && (
        <RevokeInvitationSheet
          email={invitationToRevoke.email}
          onConfirm={() => revokeInvitation({path: {invitationId: invitationToRevoke.id}}, 'Invitation revoked')}
          onDismiss={() => setInvitationToRevoke(null)}
        />
      )}
    </Screen>
  );
}
