// The sections that the summary, the signed log and the worksheet share.
import {ACTIVITY_LABELS, countLaserTypes} from '../activities/activities';
import {countActivities, countBothRoles, sumRoleCounts} from '../progress/logSummary';
import {countActivityType} from '../progress/requirements';
import {
  listNumericColumns,
  NO_CASES_MESSAGE,
  renderNote,
  renderRoleTable,
  renderSection,
  renderTable,
} from '../reports/reportParts';
import {formatNumber} from '../text/formatting';
import {countByLocation, countByProcedure} from './logRecords';

const ROLE_NOTE =
  'Primary: present for all critical portions and performed at least half. Entries are the fellow’s own.';

export const ROLE_COLUMNS = listNumericColumns('Primary', 'Assisting', 'Total');
export const listRoleCells = (counts) => [counts.primary, counts.assisting, countBothRoles(counts)];

export function renderProcedureTable(joinedCases, {followsTitle} = {}) {
  const rows = countByProcedure(joinedCases);
  return renderTable({
    columns: [{label: 'Procedure'}, {label: 'CPT'}, ...ROLE_COLUMNS],
    rows: rows.map((row) => [row.name, row.procedure.cptCode ?? '–', ...listRoleCells(row)]),
    totalRow: ['Total', '', ...listRoleCells(sumRoleCounts(rows))],
    emptyMessage: NO_CASES_MESSAGE,
    isDense: true,
    followsTitle,
  });
}

export const renderCaseCountSections = (joinedCases, options) => [
  renderSection('Procedures by role', [renderProcedureTable(joinedCases, options), renderNote(ROLE_NOTE)]),
  joinedCases.length > 0 && renderSection('Locations', renderRoleTable('Location', countByLocation(joinedCases))),
];

export function renderActivityCounts(activities) {
  const activityCounts = countActivities(activities);
  const laserCounts = countLaserTypes(activities).map(({label, count}) => `${label}: ${formatNumber(count)}`);
  return [
    renderTable({
      columns: Object.values(ACTIVITY_LABELS).map((label) => ({label})),
      rows: [Object.keys(ACTIVITY_LABELS).map((type) => countActivityType({activityCounts}, type))],
    }),
    laserCounts.length > 0 && renderNote(`Lasers with a type recorded. ${laserCounts.join('; ')}.`),
  ];
}
