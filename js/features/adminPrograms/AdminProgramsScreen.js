import {useState} from 'react';
import {useApiMutation, useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {RevokeInvitationSheet} from '../program/RevokeInvitationSheet';
import {DirectorInvitationSheet} from './DirectorInvitationSheet';
import {NewProgramSheet} from './NewProgramSheet';
import {ProgramList, ProgramListSkeleton} from './ProgramList';

function RevokeDirectorSheet({program, onDismiss}) {
  const showToast = useToast();
  const [deleteInvitation] = useApiMutation('DELETE', '/admin/programs/{programId}/director-invitation');

  async function revokeInvitation() {
    await deleteInvitation({params: {path: {programId: program.id}}});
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
