import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {AssignmentSheet} from '../../feedback/routing/AssignmentSheet';
import {describeUnroutedReason} from '../unroutedReasons';

export const describeAssignment = ({typedName, attendingName}) =>
  attendingName
    ? `Logged with “${typedName}”, assigned to ${attendingName}`
    : describeUnroutedReason({reason: 'returned', typedName});

/** Changes the attending of `record`, a case that was routed or returned individually. */
export function ReassignCaseSheet({record, today, onDismiss}) {
  const path = {id: record.id};
  const putAssignment = useApiMutation('PUT', '/reassigned-cases/{id}');
  const deleteAssignment = useApiMutation('DELETE', '/reassigned-cases/{id}');
  const [resetAssignment, isResetting] = useAsyncAction(async () => {
    await deleteAssignment({path}, `The case follows “${record.typedName}” again`);
    onDismiss();
  });
  return (
    <AssignmentSheet
      title="Assign case"
      operation={record}
      today={today}
      message={`${describeAssignment(record)}.`}
      label="Who supervised it?"
      isEligible={({id}) => id !== record.attendingId}
      submitLabel="Assign case"
      alternative={{label: 'Use the name the fellow typed', isLoading: isResetting, onPress: resetAssignment}}
      onAssign={({id, name}) => putAssignment({path, body: {memberId: id}}, `Assigned to ${name}`)}
      onDismiss={onDismiss}
    />
  );
}
