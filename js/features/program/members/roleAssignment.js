import {useSelector} from 'react-redux';
import {parseDate} from '../../../domain/calendar/dates';
import {getFellowshipClasses} from '../../../domain/progress/fellowshipClasses';
import {listOptions, MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {usePermission} from '../../../session/usePermission';
import {selectToday} from '../../../state/deviceSlice';

export const NON_DIRECTOR_ROLE_OPTIONS = listOptions(MEMBER_ROLE_LABELS).filter(({value}) => value !== 'director');

export const ROLE_DESCRIPTIONS = {
  fellow: 'Logs cases and sees only their own log.',
  attending: 'Answers feedback requests and sees the cases they supervised.',
  director: 'Sees all cases and feedback, and can change or remove any member, including you.',
  coordinator: 'Sees all cases and manages the program. Never sees feedback.',
};

/** Returns `canManageRole(role)`: whether the user may grant, change or remove that role. */
export function useRoleAccess() {
  const canManageDirectors = usePermission('manage_directors');
  return (role) => role !== 'director' || canManageDirectors;
}

/** Returns the initial values of RoleFields for `person`, whose fields are all optional. */
export function useAssignmentDefaults(person) {
  const {firstYear} = getFellowshipClasses(useSelector(selectToday));
  return {
    role: person.role ?? null,
    fellowshipStart: person.fellowshipStart ?? firstYear.start,
    fellowshipEnd: person.fellowshipEnd ?? firstYear.end,
    facultyName: person.facultyName ?? person.displayName ?? '',
    claimedMemberId: person.claimedMemberId ?? null,
  };
}

/** "Jul 2026 – Jun 2028". */
export function formatFellowshipDates({fellowshipStart, fellowshipEnd}) {
  return [fellowshipStart, fellowshipEnd].map((date) => parseDate(date).format('MMM YYYY')).join(' – ');
}
