import {isInRange} from '../calendar/dateRanges';
import {computeFigures} from '../progress/figures';
import {computeInsights} from '../progress/insights';
import {countBothRoles} from '../progress/logSummary';
import {describePaceGap, MINOR_GAPS_NOTE} from '../progress/pace';
import {describeProjection, RECENT_DAY_COUNT} from '../progress/projection';
import {countLeaveDays} from '../progress/trainingDays';
import {DELETED_AUTHOR_NAME} from '../text/attendingNames';
import {formatCount, formatDate, formatNumber, joinDetails} from '../text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../text/labels';
import {renderAutonomy} from './autonomyChart';
import {html} from './html';
import {renderPages} from './pages';
import {
  listNumericColumns,
  NO_REQUIREMENTS_MESSAGE,
  renderBar,
  renderDocument,
  renderFigures,
  renderNote,
  renderRequirementName,
  renderRoleTable,
  renderSection,
  renderSignedSection,
  renderStarterNotice,
  renderTable,
} from './reportParts';
import {formatPeriod, getProgressDate} from './reportPeriod';

const CONCLUSIONS = ['Progressing as expected', 'Progressing, with goals below', 'Needs a focused plan'];
const CONCLUSION_LINE_COUNT = 5;
const CHARACTERS_PER_LINE = 80;
// In points. The footer is the author's line and the margin below it.
const COMMENT_LINE_HEIGHT = 13.5;
const COMMENT_FOOTER_HEIGHT = 20.5;

function renderGaps({surgicalGaps, minorGaps, hasStarted, date}) {
  if (!hasStarted) {
    return renderNote('The fellowship had not started by the end of this period.');
  }
  const table = renderTable({
    columns: [{label: 'Requirement'}, ...listNumericColumns('Assisting', 'As primary', 'Even pace', 'Behind by')],
    rows: surgicalGaps.map(({label, assistingCount, primaryCount, expectedCount, paceGap}) => [
      label,
      assistingCount,
      primaryCount,
      Math.ceil(expectedCount),
      html`<span class="behind">${formatNumber(paceGap)}</span>`,
    ]),
    emptyMessage:
      minorGaps.length > 0
        ? 'No unmet surgical requirement is a whole case behind pace.'
        : 'On pace for every requirement.',
  });
  const minorGapList = minorGaps.map((gap) => `${gap.label}, ${describePaceGap(gap)}`).join('; ');
  return [
    table,
    minorGaps.length > 0 && renderNote(`Minor gaps: ${minorGapList}. (${MINOR_GAPS_NOTE})`),
    renderNote(`Pace uses the primary count and excludes leave, as of ${formatDate(date)}.`),
  ];
}

/** A minimum that only assisting cases complete is also listed as a gap, so its row says why. */
function describeCompletion(progress, fellowship) {
  const needsAssistingCases = progress.isMet && progress.primaryCount < progress.minimum;
  return needsAssistingCases
    ? `Met, counting ${formatNumber(progress.assistingCount)} assisting`
    : describeProjection(progress, fellowship);
}

function renderProgress(figures, fellowship) {
  const table = renderTable({
    columns: [{label: 'Requirement'}, {label: 'Progress'}, ...listNumericColumns('Count'), {label: 'Completion'}],
    rows: figures.requirements.map((progress) => [
      renderRequirementName(progress),
      renderBar(progress.fraction),
      `${formatNumber(progress.count)} / ${formatNumber(progress.minimum)}`,
      html`<span class="${progress.isMet ? 'met' : 'detail'}">${describeCompletion(progress, fellowship)}</span>`,
    ]),
    emptyMessage: NO_REQUIREMENTS_MESSAGE,
  });
  return [
    table,
    renderNote(
      'Counts are cumulative. Those marked primary leave out assisting cases, which the injection total includes. ' +
        `A projection continues the rate of the last ${RECENT_DAY_COUNT} training days.`,
    ),
    renderStarterNotice(fellowship.requirementsConfirmed),
  ];
}

function renderComment({comment, zwischLevel, attendingName, procedure, surgeryDate}) {
  const author = attendingName ?? DELETED_AUTHOR_NAME;
  return html`<blockquote>
    <p>${comment}</p>
    <span class="detail">
      ${joinDetails(author, ZWISCH_LEVEL_LABELS[zwischLevel], procedure.name, formatDate(surgeryDate))}
    </span>
  </blockquote>`;
}

const estimateCommentHeight = ({comment}) =>
  Math.ceil(comment.length / CHARACTERS_PER_LINE) * COMMENT_LINE_HEIGHT + COMMENT_FOOTER_HEIGHT;

function renderComments(answers, range) {
  const commented = answers.filter((answer) => answer.comment && isInRange(answer.surgeryDate, range));
  if (commented.length === 0) {
    return renderNote('No comments for this period.');
  }
  return renderPages(commented, {
    getHeight: estimateCommentHeight,
    renderPage: (pageAnswers) => pageAnswers.map(renderComment),
  });
}

/** Blank space for the committee to complete by hand. */
function renderConclusion() {
  return [
    html`<div class="choices">${CONCLUSIONS.map((conclusion) => html`<span>${conclusion}</span>`)}</div>`,
    renderNote('Strengths, goals and plan for the next period'),
    Array.from({length: CONCLUSION_LINE_COUNT}, () => html`<div class="writing-line"></div>`),
  ];
}

/**
 * Returns the HTML of one fellow's review for `range`. It has no diagnosis or patient code, and it has feedback
 * only if the server sent `answers`.
 *
 * @param {import('../../api/types').Schemas['ReviewReport']} report
 */
export function buildReviewReport({log, history, requirements, answers, today}, range) {
  const {name, fellowship} = log.fellow;
  const figures = computeFigures(log.summary, requirements, fellowship, getProgressDate(range, today), history);
  const leaveDayCount = countLeaveDays(fellowship, figures.date);
  const {cases, groups, attendings} = computeInsights([log]);
  const period = formatPeriod(range, today);
  return renderDocument({
    kind: 'Fellow review',
    title: name,
    period,
    details: [
      ['Program', fellowship.programName],
      ['Fellowship', formatPeriod({from: fellowship.start, to: fellowship.lastDate})],
      ...(leaveDayCount > 0 ? [['Leave taken', formatCount(leaveDayCount, 'day')]] : []),
      ['Period', period],
      ['Prepared', formatDate(today)],
    ],
    sections: [
      renderFigures([
        ['Total cases', figures.cases.total],
        ['This period', countBothRoles(cases)],
        ['Primary PPV', figures.primaryPpvCount],
        ['Primary SB', figures.primarySbCount],
        ['Injections', figures.injections.total],
        ['Requirements', `${figures.requirementPercent}%`],
      ]),
      renderSection('Gaps', renderGaps(figures)),
      renderSection('Requirement progress', renderProgress(figures, fellowship)),
      renderSection('Case mix this period', renderRoleTable('Group', groups, {isDense: true})),
      renderSection('Attendings this period', renderRoleTable('Attending', attendings, {isDense: true})),
      answers && renderSection('Autonomy by procedure group', renderAutonomy(answers)),
      answers && renderSection('Comments this period', renderComments(answers, range)),
      renderSignedSection('Committee’s conclusion', renderConclusion()),
    ],
  });
}
