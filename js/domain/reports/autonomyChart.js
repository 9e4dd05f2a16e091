import {buildRating, describeRatings, groupRatings, ZWISCH_LEVELS} from '../feedback/autonomy';
import {getLevelY, layOutRatings, PLOT_HEIGHT} from '../feedback/ratingPlot';
import {GROUP_LABELS} from '../operations/groups';
import {formatDate, joinDetails} from '../text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../text/labels';
import {html} from './html';
import {renderPages} from './pages';
import {renderNote} from './reportParts';

// In units of the SVG view box.
const LABEL_WIDTH = 100;
const PLOT_WIDTH = 600;
const BOTTOM_MARGIN = 10;

// In points: a group's name and its plot.
const GROUP_HEIGHT = 65;

function renderLevelLine(level) {
  const y = getLevelY(level);
  return html`<line x1="0" x2="${PLOT_WIDTH}" y1="${y}" y2="${y}" />
    <text x="${-LABEL_WIDTH}" y="${y + 3}" font-size="10">${ZWISCH_LEVEL_LABELS[level]}</text>`;
}

function describeDates(ratings) {
  const dates = new Set([ratings[0].surgeryDate, ratings.at(-1).surgeryDate]);
  return Array.from(dates, (date) => formatDate(date)).join(' to ');
}

function renderGroup({group, ratings}) {
  const {dots, radius, linePoints} = layOutRatings(ratings, PLOT_WIDTH);
  const omission = dots.length < ratings.length && `The latest ${dots.length} are drawn`;
  const viewBox = [-LABEL_WIDTH, 0, LABEL_WIDTH + PLOT_WIDTH, PLOT_HEIGHT + BOTTOM_MARGIN].join(' ');
  return html`<div class="plot">
    <b>${GROUP_LABELS[group]}</b>
    <span class="detail">${joinDetails(describeRatings(ratings), describeDates(ratings), omission)}</span>
    <svg class="chart" viewBox="${viewBox}" role="img" aria-label="The level of each answer">
      ${ZWISCH_LEVELS.map(renderLevelLine)}
      <polyline points="${linePoints}" stroke-opacity="0.4" />
      ${dots.map(({x, y}) => html`<circle cx="${x}" cy="${y}" r="${radius}" />`)}
    </svg>
  </div>`;
}

/** One plot for each procedure group of `answers`, which are latest first. */
export function renderAutonomy(answers) {
  if (answers.length === 0) {
    return renderNote('No feedback has been given yet.');
  }
  return [
    renderNote('Each dot is one answer, in order of surgery, from the start of training to the end of this period.'),
    renderPages(groupRatings(answers.map(buildRating)), {
      getHeight: () => GROUP_HEIGHT,
      renderPage: (groups) => groups.map(renderGroup),
    }),
  ];
}
