import {splitIntoChunks} from '../collections';
import {computeInsights, formatPrimaryShare, formatShare} from '../progress/insights';
import {countBothRoles} from '../progress/logSummary';
import {isSurgicalGap} from '../progress/pace';
import {buildRosterEntries} from '../progress/roster';
import {formatDate, formatNumber, joinDetails} from '../text/formatting';
import {html} from './html';
import {listProgramTotals} from './programTotals';
import {
  listNumericColumns,
  NO_CASES_MESSAGE,
  NO_REQUIREMENTS_MESSAGE,
  renderBar,
  renderDocument,
  renderFigures,
  renderNote,
  renderRequirementName,
  renderRoleTable,
  renderSection,
  renderStarterNotice,
  renderTable,
} from './reportParts';
import {formatPeriod, getProgressDate} from './reportPeriod';

const MAX_FELLOWS_PER_TABLE = 6;
// How many characters fit across the headers of a table's fellow columns.
const HEADER_CHARACTER_COUNT = 66;

/** A header wraps only between words, so longer names leave room for fewer columns. */
function countFellowsPerTable(entries) {
  const wordLengths = entries.flatMap(({name}) => name.split(/[\s-]/).map((word) => word.length));
  const fittingCount = Math.floor(HEADER_CHARACTER_COUNT / Math.max(...wordLengths, 1));
  return Math.min(Math.max(fittingCount, 1), MAX_FELLOWS_PER_TABLE);
}

function renderFellowTotals({fellows, cases}) {
  const listCells = (row) => [row.name, row.primary, row.assisting, countBothRoles(row), formatPrimaryShare(row)];
  return renderTable({
    columns: [{label: 'Fellow'}, ...listNumericColumns('Primary', 'Assisting', 'Total', 'Primary share')],
    rows: fellows.map(listCells),
    totalRow: listCells({name: 'Total', ...cases}),
    emptyMessage: 'No fellow was in training during this period.',
    followsTitle: true,
  });
}

function renderCaseMix({groups, cases}) {
  const total = countBothRoles(cases);
  return renderTable({
    columns: [{label: 'Group'}, {label: ''}, ...listNumericColumns('Share', 'Cases', 'Primary share')],
    rows: groups.map((row) => {
      const count = countBothRoles(row);
      return [row.name, renderBar(count / total), formatShare(count, total), count, formatPrimaryShare(row)];
    }),
    emptyMessage: NO_CASES_MESSAGE,
  });
}

function renderProgressCell(progress) {
  const {count, isMet, paceGap} = progress;
  return [
    paceGap > 0 &&
      html`<span class="${isSurgicalGap(progress) ? 'behind' : 'detail'}">(−${formatNumber(paceGap)})</span> `,
    isMet && html`<span class="met">✓</span> `,
    formatNumber(count),
  ];
}

function renderProgressTable(entries, requirements) {
  return renderTable({
    isDense: true,
    columns: [{label: 'Requirement'}, ...listNumericColumns('Minimum', ...entries.map((entry) => entry.name))],
    rows: requirements.map((requirement, index) => [
      renderRequirementName(requirement),
      requirement.minimum,
      ...entries.map(({figures}) => renderProgressCell(figures.requirements[index])),
    ]),
    totalRow: ['Overall', '', ...entries.map(({figures}) => `${figures.requirementPercent}%`)],
    emptyMessage: NO_REQUIREMENTS_MESSAGE,
  });
}

/** Each section holds as many fellows as fit across a page, and repeats the key, so that it can be read alone. */
function renderProgressSections({logs, requirements}, progressDate) {
  const entries = buildRosterEntries({logs, requirements, today: progressDate});
  const chunks = splitIntoChunks(entries, countFellowsPerTable(entries));
  return chunks.map((tableEntries, index) =>
    renderSection(joinDetails('Requirement progress', chunks.length > 1 && `${index + 1} of ${chunks.length}`), [
      renderProgressTable(tableEntries, requirements),
      renderNote(
        `Counts are cumulative to ${formatDate(progressDate)}. ✓ means met. ` +
          'A number in parentheses is how far the primary count is behind pace, even where assisting cases count ' +
          'toward the minimum; a minor gap is gray. Pace excludes leave, and stops on the day that a fellow left.',
      ),
      renderStarterNotice(tableEntries[0].fellowship.requirementsConfirmed),
    ]),
  );
}

/**
 * Returns the HTML of a program's report for `range`. It has no diagnosis, patient code or feedback.
 *
 * @param {import('../../api/types').Schemas['CohortReport']} report
 */
export function buildCohortReport(report, range) {
  const {programName, logs, today} = report;
  const insights = computeInsights(logs);
  const period = formatPeriod(range, today);
  return renderDocument({
    kind: 'Cohort report',
    title: programName,
    period,
    details: [
      ['Period', period],
      ['Prepared', formatDate(today)],
    ],
    sections: [
      renderFigures(listProgramTotals(insights)),
      renderSection('Cases by fellow', renderFellowTotals(insights)),
      renderSection('Case mix', renderCaseMix(insights)),
      renderProgressSections(report, getProgressDate(range, today)),
      renderSection('Cases by attending', renderRoleTable('Attending', insights.attendings)),
    ],
  });
}
