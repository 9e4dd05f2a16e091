import {groupItems} from '../../../domain/collections';

const ROLE_GROUPS = {fellow: 'Fellows', attending: 'Faculty', director: 'Faculty', coordinator: 'Coordinators'};

function getGroupTitle(member) {
  if (member.status !== 'active') {
    return 'Former members';
  }
  return member.isGraduate ? 'Graduates' : ROLE_GROUPS[member.role];
}

/** Returns a Map from each group's title to its `members`. An empty group has no entry. */
export function groupMembers(members) {
  return groupItems(members, getGroupTitle);
}
