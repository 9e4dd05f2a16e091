import {ACTIVITY_LABELS} from '../activities/activities';
import {clampDate} from '../calendar/dates';
import {countActivityType} from '../progress/requirements';
import {formatDate} from '../text/formatting';
import {
  listNumericColumns,
  NO_REQUIREMENTS_MESSAGE,
  renderBar,
  renderDocument,
  renderFigures,
  renderNote,
  renderRoleTable,
  renderSection,
  renderSignedSection,
  renderStarterNotice,
  renderTable,
} from './reportParts';
import {formatPeriod} from './reportPeriod';

function renderRequirements(figures, fellowship) {
  const table = renderTable({
    columns: [
      {label: 'Requirement'},
      {label: 'Category'},
      {label: 'Role'},
      {label: 'Progress'},
      ...listNumericColumns('Count', 'Minimum'),
      {label: 'Met'},
    ],
    rows: figures.requirements.map(({label, body, role, fraction, count, minimum, isMet}) => [
      label,
      body,
      role === 'primary' ? 'Primary' : 'Any',
      renderBar(fraction),
      count,
      minimum,
      isMet ? 'Yes' : 'No',
    ]),
    emptyMessage: NO_REQUIREMENTS_MESSAGE,
  });
  return [table, renderStarterNotice(fellowship.requirementsConfirmed)];
}

function renderActivities(figures) {
  const table = renderTable({
    columns: Object.values(ACTIVITY_LABELS).map((label) => ({label})),
    rows: [Object.keys(ACTIVITY_LABELS).map((type) => countActivityType(figures, type))],
  });
  return [
    table,
    renderNote('Activities are not cases. The injection and laser totals at the top include both, in either role.'),
  ];
}

/** Returns the HTML of a fellow's summary. It has no diagnosis and no patient code. */
export function buildLogSummaryReport({fellowName, fellowship, figures, today}) {
  const procedures = [
    renderRoleTable('Procedure', figures.procedures, 'No cases have been logged.'),
    renderNote('Primary: present for all critical portions and performed at least half. Entries are the fellow’s own.'),
  ];
  return renderDocument({
    kind: 'Case log summary',
    title: fellowName,
    period: formatPeriod({from: fellowship.start, to: clampDate(today, fellowship.start, fellowship.lastDate)}),
    details: [
      ['Program', fellowship.programName],
      ['Fellowship', `${formatDate(fellowship.start)} – ${formatDate(fellowship.lastDate)}`],
      ['Prepared', formatDate(today)],
    ],
    sections: [
      renderFigures([
        ['Total cases', figures.cases.total],
        ['As primary', figures.cases.primary],
        ['Primary PPV', figures.primaryPpvCount],
        ['Primary SB', figures.primarySbCount],
        ['Injections', figures.injections.total],
        ['Lasers', figures.lasers.total],
      ]),
      renderSection('Procedures by role', procedures),
      renderSection('Requirement progress', renderRequirements(figures, fellowship)),
      renderSignedSection('Activities', renderActivities(figures)),
    ],
  });
}
