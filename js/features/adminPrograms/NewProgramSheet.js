import {useApiMutation} from '../../components/hooks/useApiMutation';
import {pickFields} from '../../domain/collections';
import {ProgramFormSheet} from '../program/creation/ProgramFormSheet';

const SUCCESS_MESSAGE = 'Program created, and its director invited';

/** With `request`, an OpenProgramRequest, the form is prefilled and its submission answers that request. */
export function NewProgramSheet({request, onDismiss}) {
  const createProgram = useApiMutation('POST', '/admin/programs');
  const approveRequest = useApiMutation('POST', '/admin/program-requests/{requestId}/approve');
  const saveProgram = (body) =>
    request
      ? approveRequest({path: {requestId: request.id}, body}, SUCCESS_MESSAGE)
      : createProgram({body}, SUCCESS_MESSAGE);
  return (
    <ProgramFormSheet
      title="New program"
      submitLabel="Create and invite"
      initialValues={request && pickFields(request, ['name', 'timeZone', 'directorName', 'directorEmail'])}
      onSubmit={saveProgram}
      onDismiss={onDismiss}
    />
  );
}
