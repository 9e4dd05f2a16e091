// The cards of Stats that hold only counts. Each count opens its records.
import {memo} from 'react';
import {RowGroup} from '../../components/layout/Card';
import {ValueRow} from '../../components/lists/ListRow';
import {CountTable} from '../../components/tables/CountTable';
import {formatMonth} from '../../domain/progress/months';
import {formatNumber} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';

const ROLES = Object.keys(CASE_ROLE_LABELS);

/** The case counts of the Dashboard's tiles. */
export const TotalsCard = memo(({figures: {cases, primaryPpvCount, primarySbCount, monthDelta}, onOpenCases}) => {
  const buildMonthRow = (month, count) => [`Cases in ${formatMonth(month, 'MMM')}`, count, {month}];
  const rows = [
    ['All cases', cases.total, {}],
    ['Primary PPV', primaryPpvCount, {category: 'PPV', role: 'primary'}],
    ['Primary SB', primarySbCount, {category: 'SB', role: 'primary'}],
    buildMonthRow(monthDelta.thisMonth, monthDelta.thisMonthCount),
    buildMonthRow(monthDelta.lastMonth, monthDelta.lastMonthCount),
  ];
  return (
    <RowGroup>
      {rows.map(([label, count, filter]) => (
        <ValueRow key={label} label={label} value={formatNumber(count)} onPress={() => onOpenCases(filter)} />
      ))}
    </RowGroup>
  );
});

export const AttendingsCard = memo(({attendings, onOpenCases}) => {
  return (
    <CountTable
      title="By attending"
      columnLabels={Object.values(CASE_ROLE_LABELS)}
      rows={attendings.map((row) => ({key: row.key, label: row.name, counts: ROLES.map((role) => row[role])}))}
      onPressCount={(attendingKey, columnIndex) => onOpenCases({attendingKey, role: ROLES[columnIndex]})}
    />
  );
});

function buildSplitRow(type, label, {total, caseCount, activityCount}) {
  return {key: type, label: `${label} · ${formatNumber(total)}`, counts: [activityCount, caseCount]};
}

export function InjectionsAndLasersCard({figures: {injections, lasers}, onOpenCases, onOpenActivities}) {
  return (
    <CountTable
      title="Injections and lasers"
      columnLabels={['Activities', 'Cases']}
      rows={[buildSplitRow('injection', 'Injections', injections), buildSplitRow('laser', 'Lasers', lasers)]}
      onPressCount={(type, columnIndex) => (columnIndex === 0 ? onOpenActivities(type) : onOpenCases({category: type}))}
    />
  );
}
