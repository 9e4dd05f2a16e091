import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';
import {useToast} from '../../components/status/Toast';
import {RevokeInvitationSheet} from '../program/invitations/RevokeInvitationSheet';
import {DirectorInvitationSheet} from './DirectorInvitationSheet';
import {NewProgramSheet} from './NewProgramSheet';
import {ProgramList, ProgramListSkeleton} from './ProgramList';

function RevokeDirectorSheet({program, onDismiss}) {
  const showToast = useToast();
  const deleteInvitation = useApiMutation('DELETE', '/admin/programs/{programId}/director-invitation');

  async function revokeInvitation() {
    await deleteInvitation({path: {programId: program.id}});
    showToast({message: 'Invitation revoked'});
  }

  return <RevokeInvitationSheet email={program.invitation.email} onConfirm={revokeInvitation} onDismiss={onDismiss} />;
}

export function AdminProgramsScreen() {
  const query = useApiQuery('/admin/programs');
  const [isCreationOpen, setIsCreationOpen] = useState(false);
  const [programToInvite, setProgramToInvite] = useState(null);
  const [programToRevoke, setProgramToRevoke] = useState(null);
  const openCreation = () => setIsCreationOpen(true);

  return (
    <Screen
      title="Programs"
      width="full"
      actions={<Button isCompact label="New program" icon="plus" onPress={openCreation} />}
      onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ProgramListSkeleton />}>
        {({items}) =>
          items.length > 0 ? (
            <ProgramList programs={items} onInvite={setProgramToInvite} onRevoke={setProgramToRevoke} />
          ) : (
            <EmptyState
              icon="hospital-building"
              title="No programs yet"
              message="Create a program and invite its director, who invites everyone else.">
              <Button label="Create the first program" onPress={openCreation} />
            </EmptyState>
          )
        }
      </QueryContent>
      {isCreationOpen && <NewProgramSheet onDismiss={() => setIsCreationOpen(false)} />}
      {programToInvite && (
        <DirectorInvitationSheet program={programToInvite} onDismiss={() => setProgramToInvite(null)} />
      )}
      {programToRevoke && <RevokeDirectorSheet program={programToRevoke} onDismiss={() => setProgramToRevoke(null)} />}
    </Screen>
  );
}
