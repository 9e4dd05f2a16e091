import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Pill} from '../../../components/controls/Pill';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {getFellowshipClasses} from '../../../domain/progress/fellowshipClasses';
import {MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {formatFellowshipDates, ROLE_DESCRIPTIONS, useRoleAccess} from '../members/roleAssignment';

const CLASS_LABELS = {firstYear: 'First-year fellow', secondYear: 'Second-year fellow', incoming: 'Incoming fellow'};
const OTHER_ROLES = ['attending', 'coordinator', 'director'];

/** Each option's `fields` are the invitation fields that it sets. */
function listRoleOptions(today) {
  const classes = getFellowshipClasses(today);
  const fellowOptions = Object.entries(CLASS_LABELS).map(([value, label]) => {
    const fields = {role: 'fellow', fellowshipStart: classes[value].start, fellowshipEnd: classes[value].end};
    return {value, label, description: formatFellowshipDates(fields), fields};
  });
  const otherOptions = OTHER_ROLES.map((role) => ({
    value: role,
    label: MEMBER_ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
    fields: {role},
  }));
  return [...fellowOptions, ...otherOptions];
}

/** Chooses the role of `invitation`, and a fellow's class with it. */
export function RolePill({name, invitation, onChange}) {
  const canManageRole = useRoleAccess();
  const today = useSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);
  const label = MEMBER_ROLE_LABELS[invitation.role] ?? 'Choose';
  const options = isOpen ? listRoleOptions(today).filter(({fields}) => canManageRole(fields.role)) : [];
  const isCurrent = ({fields}) => Object.entries(fields).every(([field, value]) => invitation[field] === value);
  return (
    <>
      <Pill
        role="button"
        label={label}
        accessibilityLabel={`Role of ${name}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={options}
          value={options.find(isCurrent)?.value}
          onSelect={(value) => onChange(options.find((option) => option.value === value).fields)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
