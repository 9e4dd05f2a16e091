import {useState} from 'react';
import {useApiPages} from '../../api/hooks';
import {PillGroup} from '../../components/controls/Pill';
import {Screen} from '../../components/layout/Screen';
import {NextPageButton} from '../../components/lists/NextPageButton';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';
import {PrivacyRequestList} from './PrivacyRequestList';

const GROUP_OPTIONS = [
  {value: false, label: 'Open'},
  {value: true, label: 'Finished'},
];

export function AdminPrivacyRequestsScreen() {
  const [isDone, setIsDone] = useState(false);
  const query = useApiPages('/admin/privacy-requests', {query: {isDone}});
  return (
    <Screen title="Privacy requests" width="full">
      <PillGroup label="Show" options={GROUP_OPTIONS} value={isDone} onChange={setIsDone} />
      <QueryContent query={query}>
        {() =>
          query.items.length > 0 ? (
            <PrivacyRequestList requests={query.items} isDone={isDone} />
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title={isDone ? 'No finished requests' : 'No open requests'}
              message="Plana prepares copies within a minute, and erases accounts after 7 days."
            />
          )
        }
      </QueryContent>
      <NextPageButton pages={query} />
    </Screen>
  );
}
