import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Columns, Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SearchField} from '../../components/TextField';
import {Avatar} from '../../components/Thumbnail';
import {joinDetails} from '../../domain/formatting';
import {MEMBER_ROLE_LABELS} from '../../domain/labels';
import {searchItems} from '../../domain/text';
import {selectAccount} from '../../sync/accountSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {HeaderAction} from './HeaderAction';
import {InviteSheet} from './InviteSheet';
import {groupMembers} from './memberGroups';
import {MemberSheet} from './MemberSheet';
import {formatFellowshipDates, useRoleAccess} from './roleAssignment';

const PHONE_COLUMNS = [['Fellows', 'Faculty', 'Coordinators', 'Alumni', 'Former members']];
const WIDE_COLUMNS = [
  ['Fellows', 'Alumni'],
  ['Faculty', 'Coordinators', 'Former members'],
];

const getSearchText = (member) => `${member.displayName} ${member.email} ${MEMBER_ROLE_LABELS[member.role]}`;

function describeMember(member) {
  if (member.status !== 'active') {
    return member.email;
  }
  if (member.role === 'fellow') {
    return formatFellowshipDates(member);
  }
  return joinDetails(MEMBER_ROLE_LABELS[member.role], member.needsConfirmation && 'Director to confirm');
}

function MemberRow({member, onEdit, onInvite}) {
  const isSelf = member.id === useSelector(selectAccount).membership.id;
  const canManageRole = useRoleAccess();
  const isActive = member.status === 'active';
  const isEditable = isActive && !isSelf && canManageRole(member.role);
  // A former member's role is not prefilled, because their own join request can overwrite it.
  const inviteButton = !isActive && (
    <Button
      isCompact
      label="Invite"
      accessibilityLabel={`Invite ${member.displayName} again`}
      variant="subtle"
      onPress={() => onInvite({...member, role: undefined})}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={describeMember(member)}
      trailing={isSelf ? <Badge label="You" /> : undefined}
      action={inviteButton}
      onPress={isEditable ? () => onEdit(member) : undefined}
    />
  );
}

function MemberGroups({members, ...rowProps}) {
  const columns = useIsWideLayout() ? WIDE_COLUMNS : PHONE_COLUMNS;
  const groups = groupMembers(members);
  if (members.length === 0) {
    return <EmptyState isCompact icon="magnify" title="No one matches" message="Try another name, email or role." />;
  }
  const renderGroup = (title) =>
    groups.has(title) && (
      <Section key={title} title={joinDetails(title, groups.get(title).length)}>
        <RowGroup>
          {groups.get(title).map((member) => (
            <MemberRow key={member.id} member={member} {...rowProps} />
          ))}
        </RowGroup>
      </Section>
    );
  return (
    <Columns>
      {columns
        .filter((titles) => titles.some((title) => groups.has(title)))
        .map((titles) => (
          <Stack key={titles[0]}>{titles.map(renderGroup)}</Stack>
        ))}
    </Columns>
  );
}

export function MembersScreen() {
  const query = useApiQuery('/program/members');
  const [search, setSearch] = useState('');
  const [editedMember, setEditedMember] = useState(null);
  const [invitee, setInvitee] = useState(null);
  const inviteButton = <HeaderAction label="Invite" icon="account-plus-outline" onPress={() => setInvitee({})} />;
  return (
    <Screen title="Members" width="full" actions={inviteButton} onRefresh={query.refetch}>
      <SearchField label="Search members" placeholder="Name, email or role" value={search} onChangeText={setSearch} />
      <QueryContent query={query}>
        {({items}) => (
          <MemberGroups
            members={searchItems(items, search, getSearchText)}
            onEdit={setEditedMember}
            onInvite={setInvitee}
          />
        )}
      </QueryContent>
      {editedMember && <MemberSheet member={editedMember} onDismiss={() => setEditedMember(null)} />}
      {invitee && <InviteSheet person={invitee} onDismiss={() => setInvitee(null)} />}
    </Screen>
  );
}
