import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {RowGroup} from '../../../components/layout/Card';
import {Columns, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard, SkeletonRows} from '../../../components/status/Skeleton';
import {buildRosterEntries} from '../../../domain/progress/roster';
import {selectProgram} from '../../../sync/accountSelectors';
import {SetupChecklist} from '../../program/overview/SetupChecklist';
import {NoFellows} from '../NoFellows';
import {AttentionLists} from './AttentionLists';
import {LatestCases} from './LatestCases';
import {TaskShortcuts} from './TaskShortcuts';

function TodaySkeleton() {
  return (
    <Columns>
      <Stack>
        <SkeletonCard height={12} />
        <SkeletonRows rowCount={3} />
      </Stack>
      <SkeletonRows />
    </Columns>
  );
}

function TodayContent({overview}) {
  const entries = useMemo(() => buildRosterEntries(overview), [overview]);
  return (
    <Columns>
      <Stack>
        <TaskShortcuts tasks={overview.tasks} />
        {entries.length > 0 && <AttentionLists entries={entries} today={overview.today} />}
        <SetupChecklist />
        {entries.length === 0 && (
          <RowGroup>
            <NoFellows isCompact />
          </RowGroup>
        )}
      </Stack>
      <LatestCases
        cases={overview.latestCases}
        fellowNames={overview.logs.map(({fellow}) => fellow.name)}
        today={overview.today}
      />
    </Columns>
  );
}

export function TodayScreen() {
  const program = useSelector(selectProgram);
  const query = useApiQuery('/oversight/today');
  return (
    <Screen title="Today" eyebrow={program?.name} width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<TodaySkeleton />}>
        {(overview) => <TodayContent overview={overview} />}
      </QueryContent>
    </Screen>
  );
}
