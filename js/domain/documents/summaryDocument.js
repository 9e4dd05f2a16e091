import {indexById} from '../collections';
import {computeFigures} from '../progress/figures';
import {countActivities, summarizeCases} from '../progress/logSummary';
import {
  listNumericColumns,
  NO_REQUIREMENTS_MESSAGE,
  renderBar,
  renderDocument,
  renderFigures,
  renderNote,
  renderSection,
  renderSignedSection,
  renderStarterNotice,
  renderTable,
} from '../reports/reportParts';
import {formatCount, formatNumber} from '../text/formatting';
import {listJoinedCases} from './logRecords';
import {renderActivityCounts, renderCaseCountSections} from './logSections';
import {PAGED_LIST_STYLE} from './pagedList';
import {formatLongDate, formatLongPeriod, resolvePeriod} from './periods';
import {renderCaseList} from './recordLists';

const ACTIVITY_NOTE =
  'Activities are not cases. The injection and laser totals at the top include both, in either role.';

function renderHeadline({cases, activities, procedures}, fellowship, today) {
  const proceduresById = indexById(procedures);
  const caseSummary = summarizeCases(cases, (id) => proceduresById.get(id), new Map());
  const figures = computeFigures({...caseSummary, activityCounts: countActivities(activities)}, [], fellowship, today);
  return renderFigures([
    ['Total cases', figures.cases.total],
    ['As primary', figures.cases.primary],
    ['Primary PPV', figures.primaryPpvCount],
    ['Primary SB', figures.primarySbCount],
    ['Injections', figures.injections.total],
    ['Lasers', figures.lasers.total],
  ]);
}

function renderProgress({summary, requirements}, fellowship, endDate) {
  const table = renderTable({
    columns: [
      {label: 'Requirement'},
      {label: 'Category'},
      {label: 'Role'},
      {label: 'Progress'},
      ...listNumericColumns('Count', 'Minimum', 'Met'),
    ],
    rows: computeFigures(summary, requirements, fellowship, endDate).requirements.map((progress) => [
      progress.label,
      progress.body,
      progress.role === 'primary' ? 'Primary' : 'Any',
      renderBar(progress.fraction),
      progress.count,
      progress.minimum,
      progress.isMet ? 'Yes' : 'No',
    ]),
    emptyMessage: NO_REQUIREMENTS_MESSAGE,
    isDense: true,
  });
  return renderSection('Requirement progress', [
    table,
    renderNote(`Counts cover the whole log through ${formatLongDate(endDate)}.`),
    fellowship.requirementsConfirmed && renderNote('The minimums are the program’s.'),
    renderStarterNotice(fellowship.requirementsConfirmed),
  ]);
}

function renderSelectionNote({label, periodCaseCount}, caseCount) {
  const counts = `${formatNumber(caseCount)} of the ${formatCount(periodCaseCount, 'case')}`;
  return renderNote(`This summary covers ${counts} in the period (${label}), and no activities.`);
}

/**
 * Returns the HTML of a fellow's unsigned summary, which is the same for the fellow and for staff.
 *
 * @param {object} summary
 * @param {import('./logRecords').LogRecords} summary.records The selected cases and the activities within `range`.
 * @param {?{label: string, periodCaseCount: number}} summary.selection The filter, if any, that selected the cases.
 * @param {?{summary: object, requirements: object[]}} summary.progress Its LogSummary is cumulative to the range's end.
 */
export function buildSummaryDocument({fellowName, fellowship, today, range, records, selection, progress, isItemized}) {
  const period = resolvePeriod(range, fellowship, today, records);
  const cases = listJoinedCases(records);
  return renderDocument({
    kind: 'Case log summary',
    title: fellowName,
    period: formatLongPeriod(period),
    details: [
      ['Program', fellowship.programName],
      ['Fellowship', formatLongPeriod({startDate: fellowship.start, endDate: fellowship.lastDate})],
      ['Period', formatLongPeriod(period)],
      ...(selection ? [['Selected cases', selection.label]] : []),
      ['Prepared', formatLongDate(today)],
    ],
    sections: [
      PAGED_LIST_STYLE,
      renderHeadline(selection ? {...records, activities: []} : records, fellowship, today),
      renderNote('PPV: pars plana vitrectomy. SB: scleral buckle. A combined operation counts once in each.'),
      renderCaseCountSections(cases, {followsTitle: true}),
      progress && renderProgress(progress, fellowship, period.endDate),
      selection
        ? renderSignedSection('Selection', renderSelectionNote(selection, cases.length))
        : renderSignedSection('Activities', [renderActivityCounts(records.activities), renderNote(ACTIVITY_NOTE)]),
      isItemized && renderCaseList(cases),
    ],
  });
}
