import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {isFacultyRole} from '../../../domain/account/memberRoles';
import {parsePeople} from '../../../domain/setup/pastedPeople';
import {reviewRoster} from '../../../domain/setup/rosterReview';
import {formatCount} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {selectToday} from '../../../state/deviceSlice';

const buildItem = ({invitation}) => ({
  ...invitation,
  facultyName: isFacultyRole(invitation.role) ? invitation.facultyName : null,
});

/**
 * The state of a pasted roster. `rows` derive from the text and the edits, and sending changes neither, so no line is
 * lost. `directory` holds the program's people for reviewRoster. `onComplete` runs once nobody is left to invite.
 */
export function useRosterForm({directory, initialRole, onComplete}) {
  const today = useSelector(selectToday);
  const canInviteDirectors = usePermission('manage_directors');
  const sendInvitations = useApiMutation('POST', '/program/invitation-batches');
  const [text, setText] = useState('');
  const [defaultRole, setDefaultRole] = useState(initialRole);
  const [editsByEmail, setEditsByEmail] = useState({});
  const [refusalsByEmail, setRefusalsByEmail] = useState({});
  const people = useMemo(() => parsePeople(text, today), [text, today]);
  const rows = reviewRoster(people, {...directory, canInviteDirectors, defaultRole, editsByEmail, refusalsByEmail});
  const readyRows = rows.filter(({status}) => status === 'ready');
  const blockedCount = rows.filter(({status}) => status === 'invalid' || status === 'unassigned').length;

  const form = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      try {
        await sendInvitations(
          {body: {items: readyRows.map(buildItem)}},
          `${formatCount(readyRows.length, 'invitation')} sent`,
        );
      } catch (error) {
        const refusedRow = readyRows[error.field?.match(/^items\.(\d+)/)?.[1]];
        if (!refusedRow) {
          throw error;
        }
        setRefusalsByEmail({...refusalsByEmail, [refusedRow.invitation.email]: error.message});
        throw {
          ...error,
          message: `Nothing was sent. Check ${refusedRow.invitation.email}, or send the others without it.`,
        };
      }
      if (blockedCount === 0) {
        onComplete();
      }
    },
  });

  return {
    form,
    text,
    rows,
    readyCount: readyRows.length,
    blockedCount,
    needsDefaultRole: people.some(({role, emails}) => !role && emails.length === 1),
    defaultRole,
    setDefaultRole,
    changeText(newText) {
      setText(newText);
      setRefusalsByEmail({});
    },
    editInvitation(email, fields) {
      setEditsByEmail({...editsByEmail, [email]: {...editsByEmail[email], ...fields}});
      setRefusalsByEmail({...refusalsByEmail, [email]: undefined});
    },
  };
}
