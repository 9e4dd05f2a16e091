import {Avatar} from '../../../components/content/Thumbnail';
import {Field} from '../../../components/forms/Field';
import {RadioRow} from '../../../components/forms/RadioRow';
import {RowGroup} from '../../../components/layout/Card';
import {removeDuplicates} from '../../../domain/collections';
import {joinDetails} from '../../../domain/text/formatting';

export const FACULTY_STATUS_LABELS = {invited: 'Invited', no_account: 'No account', inactive: 'Inactive'};

/** A single choice among `faculty`. `value` is a member's id. The members of `suggestedIds` come first. */
export function FacultyPicker({label, faculty, suggestedIds, value, onChange}) {
  const suggested = suggestedIds.flatMap((id) => faculty.filter((member) => member.id === id));
  return (
    <Field label={label} role="radiogroup" aria-label={label}>
      <RowGroup>
        {removeDuplicates([...suggested, ...faculty], (member) => member.id).map((member) => (
          <RadioRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={joinDetails(suggested.includes(member) && 'Suggested', FACULTY_STATUS_LABELS[member.status])}
            isSelected={member.id === value}
            onPress={() => onChange(member.id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
