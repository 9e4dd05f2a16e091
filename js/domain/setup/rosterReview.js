// The review of a pasted roster: who can be invited, and what stops each other row.
import {isFacultyRole} from '../account/memberRoles';
import {normalizeName} from '../text/attendingNames';
import {MAX_NAME_LENGTH} from './pastedText';

const MAX_INVITATION_COUNT = 100;
const EMAIL_PATTERN = /^[^@]+@[^@.]+(?:\.[^@.]+)+$/;

/** Returns the one of `identifiedAttendings` who has `name` and an address other than `email`, or undefined. */
export function findNamesake(name, email, identifiedAttendings) {
  const variant = normalizeName(name);
  return identifiedAttendings.find(
    (attending) => attending.variants.includes(variant) && attending.email !== email.trim().toLowerCase(),
  );
}

function validateAddresses(emails) {
  if (emails.length !== 1) {
    return emails.length === 0 ? 'No email address.' : 'More than one email address.';
  }
  return EMAIL_PATTERN.test(emails[0]) ? undefined : 'This email address isn’t valid.';
}

function findSkipReason(email, earlierRows, {members, invitations}) {
  if (members.some((member) => member.email === email && member.status === 'active')) {
    return 'Already in your program';
  }
  if (invitations.some((invitation) => invitation.email === email)) {
    return 'Already invited';
  }
  return earlierRows.some((row) => row.invitation?.email === email) ? 'Listed twice' : undefined;
}

function validateFacultyName({email, facultyName, claimedMemberId}, readyRows, identifiedAttendings) {
  const variant = normalizeName(facultyName);
  if (!variant) {
    return 'Select the address to add their full name.';
  }
  if (facultyName.length > MAX_NAME_LENGTH) {
    return `Shorten the name to ${MAX_NAME_LENGTH} characters.`;
  }
  const namesake = findNamesake(facultyName, email, identifiedAttendings);
  if (namesake && namesake.id !== claimedMemberId) {
    return `${namesake.email} has this name too. Select the name to say if it’s the same person.`;
  }
  const namesakeRow = readyRows.find((row) => row.variant === variant);
  return namesakeRow && `${namesakeRow.invitation.email} has this name too. Add a middle name or initial.`;
}

function validateInvitation(invitation, readyRows, {canInviteDirectors, identifiedAttendings}) {
  const {role, fellowshipStart, fellowshipEnd} = invitation;
  if (role === 'director' && !canInviteDirectors) {
    return 'Only a director can invite a director.';
  }
  if (role === 'fellow' && !(fellowshipStart && fellowshipEnd > fellowshipStart)) {
    return 'Check the fellowship dates.';
  }
  if (readyRows.length >= MAX_INVITATION_COUNT) {
    return `You can send ${MAX_INVITATION_COUNT} invitations an hour.`;
  }
  return isFacultyRole(role) ? validateFacultyName(invitation, readyRows, identifiedAttendings) : undefined;
}

function reviewPerson(person, earlierRows, context) {
  const addressProblem = validateAddresses(person.emails);
  if (addressProblem) {
    return {status: 'invalid', message: addressProblem};
  }
  const [email] = person.emails;
  const invitation = {
    email,
    role: person.role ?? context.defaultRole,
    facultyName: person.name,
    claimedMemberId: null,
    fellowshipStart: person.fellowshipStart,
    fellowshipEnd: person.fellowshipEnd,
    ...context.editsByEmail[email],
  };
  const skipReason = findSkipReason(email, earlierRows, context);
  if (skipReason) {
    return {status: 'skipped', message: skipReason, invitation};
  }
  if (!invitation.role) {
    return {status: 'unassigned', message: 'Choose a role.', invitation};
  }
  const readyRows = earlierRows.filter(({status}) => status === 'ready');
  const message = context.refusalsByEmail[email] ?? validateInvitation(invitation, readyRows, context);
  const variant = isFacultyRole(invitation.role) ? normalizeName(invitation.facultyName) : undefined;
  return {status: message ? 'invalid' : 'ready', message, invitation, variant};
}

/**
 * Returns `{lineNumber, text, status, message, invitation}` for each of the parsePeople `people`. `status` is 'ready',
 * 'unassigned' (no role yet), 'skipped' or 'invalid'. A row without a usable address has no `invitation`.
 *
 * @param {object} context The program's `members`, `invitations` and `identifiedAttendings`, and the following.
 * @param {boolean} context.canInviteDirectors
 * @param {?string} context.defaultRole The role of the people whose line names none.
 * @param {Record<string, object>} context.editsByEmail The invitation fields that the user changed.
 * @param {Record<string, string>} context.refusalsByEmail The server's messages.
 */
export function reviewRoster(people, context) {
  const rows = [];
  for (const person of people) {
    rows.push({lineNumber: person.lineNumber, text: person.text, ...reviewPerson(person, rows, context)});
  }
  return rows;
}
