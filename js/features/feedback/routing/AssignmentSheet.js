import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {Banner} from '../../../components/status/Banner';
import {QueryContent} from '../../../components/status/QueryContent';
import {RequestCard} from '../RequestCard';
import {ChangeSheet} from './ChangeSheet';
import {FacultyPicker} from './FacultyPicker';

/**
 * Lets the director choose the attending of one case among the faculty who pass `isEligible`, and then calls
 * `onAssign(member)`. The members of `suggestedIds` come first. Other props go to FormSheet.
 */
export function AssignmentSheet({
  operation,
  today,
  message,
  label,
  isEligible,
  suggestedIds = [],
  onAssign,
  onDismiss,
  ...props
}) {
  const query = useApiQuery('/attendings');
  const faculty = query.currentData?.faculty.filter(isEligible) ?? [];
  const findMember = (memberId) => faculty.find(({id}) => id === memberId);
  const [chosenId, setChosenId] = useState(null);
  const assignee = findMember(chosenId ?? suggestedIds.find(findMember));
  const form = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      await onAssign(assignee);
      onDismiss();
    },
  });

  const renderOptions = () =>
    faculty.length > 0 ? (
      <FacultyPicker
        label={label}
        faculty={faculty}
        suggestedIds={suggestedIds}
        value={assignee?.id}
        onChange={setChosenId}
      />
    ) : (
      <Banner message="No other attending can take this yet. Invite one from Attendings." />
    );
  const preview = assignee && `Only this case will move to ${assignee.name}.`;

  return (
    <ChangeSheet {...props} form={form} preview={preview} isSubmitDisabled={!assignee} onDismiss={onDismiss}>
      <RequestCard request={operation} today={today} />
      <Banner tone="warning" icon="call-split" message={message} />
      {query.currentData ? renderOptions() : <QueryContent query={query} />}
    </ChangeSheet>
  );
}
