import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Avatar} from '../../../components/content/Thumbnail';
import {Field} from '../../../components/forms/Field';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {RowGroup} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {OptionRow} from '../../../components/sheets/OptionSheet';
import {Banner} from '../../../components/status/Banner';
import {QueryContent} from '../../../components/status/QueryContent';
import {RequestCard} from '../RequestCard';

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
  const suggested = suggestedIds.flatMap((id) => faculty.filter((member) => member.id === id));
  const [chosenId, setChosenId] = useState(null);
  const assignee = faculty.find(({id}) => id === chosenId) ?? suggested[0];
  const form = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      await onAssign(assignee);
      onDismiss();
    },
  });

  const renderOption = (member) => (
    <OptionRow
      key={member.id}
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={suggested.includes(member) && 'Suggested'}
      isSelected={member === assignee}
      onPress={() => setChosenId(member.id)}
    />
  );
  const renderOptions = () =>
    faculty.length > 0 ? (
      <Field label={label} role="radiogroup" aria-label={label}>
        <RowGroup>{Array.from(new Set([...suggested, ...faculty]), renderOption)}</RowGroup>
      </Field>
    ) : (
      <Banner message="No other attending can take this yet. Invite one from Attendings." />
    );
  const notice = assignee && !form.submitError && (
    <Banner icon="swap-horizontal" message={`Only this case will move to ${assignee.name}.`} />
  );

  return (
    <FormSheet {...props} form={form} notice={notice} isSubmitDisabled={!assignee} onDismiss={onDismiss}>
      <RequestCard request={operation} today={today} />
      <Banner tone="warning" icon="call-split" message={message} />
      {query.currentData ? renderOptions() : <QueryContent query={query} />}
    </FormSheet>
  );
}
