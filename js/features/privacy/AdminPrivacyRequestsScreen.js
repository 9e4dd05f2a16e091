import {useState} from 'react';
import {useApiPages} from '../../api/hooks';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {NextPageButton} from '../../components/NextPageButton';
import {PillGroup} from '../../components/Pill';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Thumbnail} from '../../components/Thumbnail';
import {formatLocalDate, joinDetails} from '../../domain/formatting';
import {RequestStatusBadge} from './RequestStatusBadge';

const GROUP_OPTIONS = [
  {value: false, label: 'Open'},
  {value: true, label: 'Finished'},
];
const KINDS = {
  export: {label: 'Data copy', icon: 'folder-zip-outline', tone: 'brand'},
  delete: {label: 'Deletion', icon: 'account-remove-outline', tone: 'error'},
};

function RequestRow({request}) {
  const {label, icon, tone} = KINDS[request.kind];
  return (
    <ListRow
      leading={<Thumbnail icon={icon} tone={tone} />}
      title={`${label}, due ${formatLocalDate(request.dueAt)}`}
      subtitle={joinDetails(
        request.email ?? 'Deleted account',
        `Requested ${formatLocalDate(request.createdAt)}`,
        request.completedAt && `Finished ${formatLocalDate(request.completedAt)}`,
      )}
      trailing={<RequestStatusBadge request={request} />}
    />
  );
}

export function AdminPrivacyRequestsScreen() {
  const [isDone, setIsDone] = useState(false);
  const query = useApiPages('/admin/privacy-requests', {query: {isDone}});
  return (
    <Screen title="Privacy requests" width="list">
      <PillGroup label="Show" options={GROUP_OPTIONS} value={isDone} onChange={setIsDone} />
      <QueryContent query={query}>
        {() =>
          query.items.length > 0 ? (
            <RowGroup>
              {query.items.map((request) => (
                <RequestRow key={request.id} request={request} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title={isDone ? 'No finished requests' : 'No open requests'}
              message="Plana prepares copies within a minute, and erases accounts after 7 days."
            />
          )
        }
      </QueryContent>
      <NextPageButton query={query} />
    </Screen>
  );
}
