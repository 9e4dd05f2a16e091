import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {AssignmentSheet} from './AssignmentSheet';

const describeRecipient = ({attendingName}) =>
  attendingName ? `This request is with ${attendingName}.` : 'This request hasn’t reached an attending.';

/** Sends an open `request` to an attending other than its current recipient. Other props go to AssignmentSheet. */
export function RecipientSheet({request, message = describeRecipient(request), ...props}) {
  const postRouting = useApiMutation('POST', '/feedback/requests/{id}/route');
  return (
    <AssignmentSheet
      {...props}
      title={request.attendingId ? 'Move request' : 'Route request'}
      operation={request}
      message={message}
      label="Who should answer?"
      isEligible={({id, status}) => status === 'active' && id !== request.attendingId}
      submitLabel="Send request"
      onAssign={({id, name}) => postRouting({path: {id: request.id}, body: {memberId: id}}, `Sent to ${name}`)}
    />
  );
}
