import {Thumbnail} from '../../../components/content/Thumbnail';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {Table} from '../../../components/tables/Table';
import {TitleCell} from '../../../components/tables/TitleCell';
import {joinDetails} from '../../../domain/text/formatting';
import {MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {useIsNarrowLayout} from '../../../theme/layout';
import {useIsWideLayout} from '../../../theme/theme';
import {formatFellowshipDates, useRoleAccess} from '../members/roleAssignment';
import {InvitationButtons} from './InvitationActions';
import {describeExpiry} from './invitationExpiry';

function describeInvitee(invitation) {
  const {role, facultyName} = invitation;
  return joinDetails(MEMBER_ROLE_LABELS[role], role === 'fellow' ? formatFellowshipDates(invitation) : facultyName);
}

function InvitationThumbnail({invitation: {isExpired}}) {
  return isExpired ? <Thumbnail icon="clock-alert-outline" tone="warning" /> : <Thumbnail icon="email-outline" />;
}

function InvitationRow({invitation, onOpenMenu}) {
  const canManageRole = useRoleAccess();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      leading={!isNarrow && <InvitationThumbnail invitation={invitation} />}
      title={invitation.email}
      subtitle={`${describeInvitee(invitation)}\n${describeExpiry(invitation)}`}
      onPress={canManageRole(invitation.role) ? () => onOpenMenu(invitation) : undefined}
    />
  );
}

function buildColumns(onRevoke) {
  return [
    {
      title: 'Sent to',
      flex: 1,
      isRowHeader: true,
      renderCell: (invitation) => (
        <TitleCell
          leading={<InvitationThumbnail invitation={invitation} />}
          title={invitation.email}
          subtitle={describeInvitee(invitation)}
        />
      ),
    },
    {title: 'Status', width: 172, renderCell: describeExpiry},
    {
      title: 'Actions',
      width: 188,
      renderCell: (invitation) => <InvitationButtons invitation={invitation} onRevoke={onRevoke} />,
    },
  ];
}

/** A table in the wide layout, and rows that open a menu on a phone. It renders nothing without `invitations`. */
export function InvitationList({title, invitations, onOpenMenu, onRevoke}) {
  const isWide = useIsWideLayout();
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Section title={joinDetails(title, invitations.length)}>
      {isWide ? (
        <Table label={title} columns={buildColumns(onRevoke)} records={invitations} />
      ) : (
        <RowGroup>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} onOpenMenu={onOpenMenu} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
