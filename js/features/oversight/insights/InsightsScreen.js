import {useMemo, useState} from 'react';
import {StatTile} from '../../../components/charts/StatTile';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {PillGroup} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Columns, Grid, Row, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonCard} from '../../../components/status/Skeleton';
import {ALL_DATES, isSameRange} from '../../../domain/calendar/dateRanges';
import {omitNullFields} from '../../../domain/collections';
import {computeInsights} from '../../../domain/progress/insights';
import {countBothRoles} from '../../../domain/progress/logSummary';
import {listProgramTotals} from '../../../domain/reports/programTotals';
import {listOptions} from '../../../domain/text/labels';
import {useIsWideLayout} from '../../../theme/theme';
import {CaseMixCard} from '../../stats/CaseMixCard';
import {ReportsButton} from '../reports/ReportsButton';
import {useInsightsQuery} from '../useInsightsQuery';
import {usePeriodPicker} from '../usePeriodPicker';
import {AttendingGrid} from './AttendingGrid';
import {RoleBarsCard} from './RoleBarsCard';

const VIEW_OPTIONS = listOptions({program: 'Program', grid: 'Fellow × attending'});
const TOP_PROCEDURE_COUNT = 8;

function TileGrid({children}) {
  const isWide = useIsWideLayout();
  return (
    <Grid columnCount={isWide ? 4 : 2} gap={isWide ? 'lg' : 'sm'}>
      {children}
    </Grid>
  );
}

function InsightsSkeleton({view}) {
  return (
    <>
      <TileGrid>
        {Array.from({length: 4}, (_, index) => (
          <SkeletonCard key={index} height={12} />
        ))}
      </TileGrid>
      <Columns>
        <SkeletonCard height={400} />
        {view === 'program' && <SkeletonCard height={280} />}
      </Columns>
    </>
  );
}

function NoCasesInRange({range, onChangeRange}) {
  const isAllDates = isSameRange(range, ALL_DATES);
  return (
    <EmptyState
      icon="chart-box-outline"
      title={isAllDates ? 'No cases yet' : 'No cases in this period'}
      message="Case mix and cases by attending appear once your fellows log cases.">
      {!isAllDates && <Button label="Show all dates" variant="outlined" onPress={() => onChangeRange(ALL_DATES)} />}
    </EmptyState>
  );
}

function InsightsContent({logs, view, range, onChangeRange}) {
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const insights = useMemo(() => computeInsights(logs), [logs]);
  const gap = isWide ? 'lg' : 'md';

  function openCases(params) {
    // A null param would be written to the URL as "null".
    openScreen('Fellow', omitNullFields({...params, ...range}));
  }

  if (countBothRoles(insights.cases) === 0) {
    return <NoCasesInRange range={range} onChangeRange={onChangeRange} />;
  }
  const caseMixCard = (
    <Stack gap="sm">
      <CaseMixCard hasShares groups={insights.groups} />
      <Text variant="caption" color="textMuted">
        A group’s percentage is its share of all cases.
      </Text>
    </Stack>
  );
  return (
    <Stack gap={gap}>
      <TileGrid>
        {listProgramTotals(insights).map(([label, value]) => (
          <StatTile key={label} label={label} value={value} />
        ))}
      </TileGrid>
      {view === 'grid' && <AttendingGrid insights={insights} onOpenCell={openCases} />}
      {view === 'grid' && caseMixCard}
      {view === 'program' && (
        <Columns>
          <Stack gap={gap}>
            {caseMixCard}
            <RoleBarsCard title="Cases by attending" rows={insights.attendings} />
          </Stack>
          <Stack gap={gap}>
            <RoleBarsCard
              title="Cases by fellow"
              rows={insights.fellows}
              onOpenRow={(fellow) => openCases({fellowId: fellow.key})}
            />
            <RoleBarsCard title="Top procedures" rows={insights.procedures.slice(0, TOP_PROCEDURE_COUNT)} />
          </Stack>
        </Columns>
      )}
    </Stack>
  );
}

export function InsightsScreen() {
  const isWide = useIsWideLayout();
  const [view, setView] = useState('program');
  const {query, today, range, setRange} = useInsightsQuery('This academic year');
  const {periodPill, periodSheet} = usePeriodPicker({range, today, onChange: setRange});
  const controls = (
    <>
      <PillGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <Row>{periodPill}</Row>
    </>
  );
  return (
    <Screen title="Insights" width="full" actions={isWide ? controls : <ReportsButton />} onRefresh={query.refetch}>
      {!isWide && <Stack gap="sm">{controls}</Stack>}
      <QueryContent query={query} skeleton={<InsightsSkeleton view={view} />}>
        {({logs}) => <InsightsContent logs={logs} view={view} range={range} onChangeRange={setRange} />}
      </QueryContent>
      {periodSheet}
    </Screen>
  );
}
