import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {SearchField} from '../../../components/forms/TextField';
import {RowGroup} from '../../../components/layout/Card';
import {Columns, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {joinDetails} from '../../../domain/text/formatting';
import {MEMBER_ROLE_LABELS} from '../../../domain/text/labels';
import {searchItems} from '../../../domain/text/text';
import {useIsWideLayout} from '../../../theme/theme';
import {ColumnsSkeleton} from '../ColumnsSkeleton';
import {InviteButton} from '../invitations/InviteButton';
import {InviteSheet} from '../invitations/InviteSheet';
import {groupMembers} from './memberGroups';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

const PHONE_COLUMNS = [['Fellows', 'Faculty', 'Coordinators', 'Graduates', 'Former members']];
const WIDE_COLUMNS = [
  ['Fellows', 'Graduates'],
  ['Faculty', 'Coordinators', 'Former members'],
];

const getSearchText = (member) => `${member.displayName} ${member.email} ${MEMBER_ROLE_LABELS[member.role]}`;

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
  const [editedMemberId, setEditedMemberId] = useState(null);
  const editedMember = query.currentData?.items.find(({id}) => id === editedMemberId);
  const [invitee, setInvitee] = useState(null);
  const inviteButton = <InviteButton onPress={() => setInvitee({})} />;
  return (
    <Screen title="Members" width="full" actions={inviteButton} onRefresh={query.refetch}>
      <SearchField label="Search members" placeholder="Name, email or role" value={search} onChangeText={setSearch} />
      <QueryContent query={query} skeleton={<ColumnsSkeleton rowCount={4} />}>
        {({items}) => (
          <MemberGroups
            members={searchItems(items, search, getSearchText)}
            onEdit={({id}) => setEditedMemberId(id)}
            onInvite={setInvitee}
          />
        )}
      </QueryContent>
      {editedMember && <MemberSheet member={editedMember} onDismiss={() => setEditedMemberId(null)} />}
      {invitee && <InviteSheet person={invitee} onDismiss={() => setInvitee(null)} />}
    </Screen>
  );
}
