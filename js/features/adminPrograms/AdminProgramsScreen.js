import {useState} from 'react';
import {combineQueries} from '../../api/combineQueries';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/controls/Button';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';
import {DeclineRequestSheet, DeleteProgramSheet, RevokeDirectorSheet} from './ConfirmationSheets';
import {DirectorInvitationSheet} from './DirectorInvitationSheet';
import {NewProgramSheet} from './NewProgramSheet';
import {ProgramList, ProgramListSkeleton} from './ProgramList';
import {ProgramRequests} from './ProgramRequests';
import {RenameProgramSheet} from './RenameProgramSheet';

const SHEETS = {
  create: NewProgramSheet,
  decline: DeclineRequestSheet,
  delete: DeleteProgramSheet,
  invite: DirectorInvitationSheet,
  rename: RenameProgramSheet,
  revoke: RevokeDirectorSheet,
};

export function AdminProgramsScreen() {
  const query = combineQueries(useApiQuery('/admin/programs'), useApiQuery('/admin/program-requests'));
  const [sheet, setSheet] = useState(null);
  const openSheet = (name, {program, request} = {}) => setSheet({Component: SHEETS[name], program, request});
  const openCreation = () => openSheet('create');
  const currentProgram = query.currentData?.[0].items.find(({id}) => id === sheet?.program?.id) ?? sheet?.program;

  const renderPrograms = ([programs, requests]) => (
    <>
      {requests.items.length > 0 && <ProgramRequests requests={requests.items} openSheet={openSheet} />}
      {programs.items.length > 0 ? (
        <ProgramList programs={programs.items} openSheet={openSheet} />
      ) : (
        <EmptyState
          icon="hospital-building"
          title="No programs yet"
          message="Create a program and invite its director, who invites everyone else.">
          <Button label="Create the first program" onPress={openCreation} />
        </EmptyState>
      )}
    </>
  );

  return (
    <Screen
      title="Programs"
      width="full"
      actions={<Button isCompact label="New program" icon="plus" onPress={openCreation} />}
      onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<ProgramListSkeleton />}>
        {renderPrograms}
      </QueryContent>
      {sheet && <sheet.Component program={currentProgram} request={sheet.request} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
