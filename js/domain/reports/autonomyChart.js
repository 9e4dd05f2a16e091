import {getLevelScore, ZWISCH_LEVELS} from '../autonomy';
import {parseDate} from '../dates';
import {ZWISCH_LEVEL_LABELS} from '../labels';
import {formatMonth} from '../months';
import {html} from './html';

// In units of the SVG view box.
const [WIDTH, HEIGHT] = [700, 160];
const PLOT = {left: 100, bottom: 118, levelHeight: 36, firstPointX: 120, pointsWidth: 560};
const MAX_MONTH_LABEL_COUNT = 12;

const getY = (score) => PLOT.bottom - (score - 1) * PLOT.levelHeight;

const countMonthsBetween = (firstMonth, lastMonth) =>
  parseDate(`${lastMonth}-01`).diff(parseDate(`${firstMonth}-01`), 'months');

function renderLevelLine(level) {
  const y = getY(getLevelScore(level));
  return html`<line x1="${PLOT.left}" x2="${WIDTH}" y1="${y}" y2="${y}" />
    <text x="0" y="${y + 4}">${ZWISCH_LEVEL_LABELS[level]}</text>`;
}

function renderMonthLabel({month, x}) {
  return html`<text x="${x}" y="${HEIGHT - 20}" text-anchor="middle">${formatMonth(month, 'MMM')}</text>
    <text x="${x}" y="${HEIGHT - 6}" text-anchor="middle">${formatMonth(month, 'YYYY')}</text>`;
}

/** Keeps each of `points` that is far enough from the previously kept one for their labels not to overlap. */
function listLabeledPoints(points) {
  const minimumDistance = PLOT.pointsWidth / MAX_MONTH_LABEL_COUNT;
  const labeledPoints = [points[0]];
  for (const point of points) {
    if (point.x - labeledPoints.at(-1).x >= minimumDistance) {
      labeledPoints.push(point);
    }
  }
  return labeledPoints;
}

/** A line chart of `trend`, a non-empty result of computeAutonomyTrend. */
export function renderAutonomyChart(trend) {
  const getMonthIndex = ({month}) => countMonthsBetween(trend[0].month, month);
  const monthWidth = PLOT.pointsWidth / Math.max(getMonthIndex(trend.at(-1)), 1);
  const getX = (point) => PLOT.firstPointX + getMonthIndex(point) * monthWidth;
  const points = trend.map((point) => ({...point, x: getX(point), y: getY(point.meanScore)}));
  return html`<svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Average level by month">
    ${ZWISCH_LEVELS.map(renderLevelLine)} ${listLabeledPoints(points).map(renderMonthLabel)}
    <polyline points="${points.map(({x, y}) => `${x},${y}`).join(' ')}" />
    ${points.map(({x, y}) => html`<circle cx="${x}" cy="${y}" r="4" />`)}
  </svg>`;
}
