import {getLevelScore, ZWISCH_LEVELS} from '../feedback/autonomy';
import {listLabeledPoints, positionTrendPoints} from '../feedback/trendLayout';
import {formatMonth} from '../progress/months';
import {ZWISCH_LEVEL_LABELS} from '../text/labels';
import {html} from './html';

// In units of the SVG view box.
const [WIDTH, HEIGHT] = [700, 160];
const PLOT = {left: 100, bottom: 118, levelHeight: 36, firstPointX: 120, lastPointX: 680};
const MONTH_LABEL_WIDTH = 46;

const getY = (score) => PLOT.bottom - (score - 1) * PLOT.levelHeight;

function renderLevelLine(level) {
  const y = getY(getLevelScore(level));
  return html`<line x1="${PLOT.left}" x2="${WIDTH}" y1="${y}" y2="${y}" />
    <text x="0" y="${y + 4}">${ZWISCH_LEVEL_LABELS[level]}</text>`;
}

function renderMonthLabel({month, x}) {
  return html`<text x="${x}" y="${HEIGHT - 20}" text-anchor="middle">${formatMonth(month, 'MMM')}</text>
    <text x="${x}" y="${HEIGHT - 6}" text-anchor="middle">${formatMonth(month, 'YYYY')}</text>`;
}

/** A line chart of `trend`, a non-empty result of computeAutonomyTrend. */
export function renderAutonomyChart(trend) {
  const points = positionTrendPoints(trend, PLOT.firstPointX, PLOT.lastPointX);
  return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Average level by month">
    ${ZWISCH_LEVELS.map(renderLevelLine)} ${listLabeledPoints(points, MONTH_LABEL_WIDTH).map(renderMonthLabel)}
    <polyline points="${points.map(({x, meanScore}) => `${x},${getY(meanScore)}`).join(' ')}" />
    ${points.map(({x, meanScore}) => html`<circle cx="${x}" cy="${getY(meanScore)}" r="4" />`)}
  </svg>`;
}
