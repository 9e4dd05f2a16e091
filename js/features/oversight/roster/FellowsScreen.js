import {useMemo, useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {PillGroup} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Grid, Row} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard, SkeletonRows} from '../../../components/status/Skeleton';
import {buildRosterEntries, sortRosterEntries} from '../../../domain/progress/roster';
import {listOptions} from '../../../domain/text/labels';
import {useIsStaffTableLayout} from '../../../theme/layout';
import {useIsWideLayout} from '../../../theme/theme';
import {NoFellows} from '../NoFellows';
import {PaceNotice} from '../PaceNotice';
import {ReportsButton} from '../reports/ReportsButton';
import {RosterCard} from './RosterCard';
import {RosterTable} from './RosterTable';
import {SORT_OPTIONS} from './sortOptions';
import {SortPill} from './SortPill';

const GROUP_OPTIONS = listOptions({current: 'Current', alumni: 'Alumni'});

function NoAlumni() {
  return (
    <EmptyState icon="school-outline" title="No alumni yet" message="Fellows move here when their fellowship ends." />
  );
}

function CardGrid({children}) {
  return (
    <Grid columnCount={useIsWideLayout() ? 2 : 1} gap="md">
      {children}
    </Grid>
  );
}

function CardsSkeleton() {
  return (
    <CardGrid>
      {Array.from({length: 4}, (_, index) => (
        <SkeletonCard key={index} height={100} />
      ))}
    </CardGrid>
  );
}

function RosterContent({roster, isTable, sort, onSort}) {
  const openScreen = useOpenScreen();
  const unsortedEntries = useMemo(() => buildRosterEntries(roster), [roster]);
  const entries = sortRosterEntries(unsortedEntries, sort);
  const openFellow = (entry) => openScreen('Fellow', {fellowId: entry.id});
  return (
    <>
      {isTable ? (
        <RosterTable entries={entries} today={roster.today} sort={sort} onSort={onSort} onOpen={openFellow} />
      ) : (
        <CardGrid>
          {entries.map((entry) => (
            <RosterCard key={entry.id} entry={entry} today={roster.today} onOpen={openFellow} />
          ))}
        </CardGrid>
      )}
      <PaceNotice fellowship={entries[0].fellowship} />
    </>
  );
}

export function FellowsScreen() {
  const isWide = useIsWideLayout();
  const isTable = useIsStaffTableLayout();
  const [group, setGroup] = useState('current');
  const [sort, setSort] = useState(SORT_OPTIONS[0]);
  const query = useApiQuery('/oversight/fellows', {query: {group}});
  const EmptyRoster = group === 'current' ? NoFellows : NoAlumni;
  return (
    <Screen title="Fellows" width="full" actions={!isWide && <ReportsButton />} onRefresh={query.refetch}>
      <Row spread wrap>
        <PillGroup label="Fellows to show" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
        {query.currentData?.logs.length > 1 && <SortPill sort={sort} onChange={setSort} />}
      </Row>
      <QueryContent query={query} skeleton={isTable ? <SkeletonRows /> : <CardsSkeleton />}>
        {(roster) =>
          roster.logs.length > 0 ? (
            <RosterContent roster={roster} isTable={isTable} sort={sort} onSort={setSort} />
          ) : (
            <EmptyRoster />
          )
        }
      </QueryContent>
    </Screen>
  );
}
