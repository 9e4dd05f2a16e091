// The building blocks of PDF reports. All text is escaped, because the phone's converter runs scripts.
//
// WebKit, which prints on iOS, repeats no page margin box, fixed element or table header. So every section is short
// enough for one page, is never split, and names the report's subject and period in its heading.
import {splitIntoChunks} from '../collections';
import {countBothRoles, sumRoleCounts} from '../progress/logSummary';
import {STARTER_TARGETS_NOTICE} from '../progress/requirements';
import {formatNumber, joinDetails} from '../text/formatting';
import {DISCLAIMER} from '../text/labels';
import {html} from './html';
import {renderCaptionStyle, REPORT_STYLE} from './reportStyle';

export const NO_CASES_MESSAGE = 'No cases were logged for this period.';
export const NO_REQUIREMENTS_MESSAGE = 'The program has no requirements.';

const MAX_ROWS_PER_SECTION = 22;
const MAX_LINES_PER_SECTION = 45;
const SECTION_BREAK = html``;

/** Renders `items` in chunks of at most `maxCount` and of nearly equal size. renderSection gives each its own section. */
function renderChunks(items, maxCount, renderChunk) {
  const chunks = splitIntoChunks(items, Math.ceil(items.length / Math.ceil(items.length / maxCount)));
  return chunks.map((chunk, index) => [index > 0 && SECTION_BREAK, renderChunk(chunk, index === chunks.length - 1)]);
}

const formatCell = (cell) => (typeof cell === 'number' ? formatNumber(cell) : cell);

const renderTerms = (pairs) =>
  pairs.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${formatCell(value)}</dd>
      </div>`,
  );

/**
 * Returns a complete HTML document as a string. Every page names `title` and `period`.
 * `details` are `[label, value]` pairs below the title. The disclaimer shares a page with the last section.
 */
export function renderDocument({kind, title, period, details, sections}) {
  const parts = sections.flat(Infinity).filter(Boolean);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${kind} – ${title}</title>
        ${REPORT_STYLE} ${renderCaptionStyle(joinDetails(title, period))}
      </head>
      <body>
        <header>
          <div class="brand">Plana · ${kind}</div>
          <h1>${title}</h1>
          <dl>${renderTerms(details)}</dl>
        </header>
        ${parts.slice(0, -1)}
        <div class="unbroken">
          ${parts.at(-1)}
          <footer>${DISCLAIMER}</footer>
        </div>
      </body>
    </html>`.text;
}

/** A row of headline figures from `[label, value]` pairs. */
export const renderFigures = (pairs) => html`<dl class="figures">${renderTerms(pairs)}</dl>`;

/** Returns one section, or several if `content` holds a long table or list. */
export function renderSection(title, content) {
  const sections = [[]];
  for (const part of [content].flat(Infinity)) {
    if (part === SECTION_BREAK) {
      sections.push([]);
    } else {
      sections.at(-1).push(part);
    }
  }
  return sections.map(
    (parts, index) =>
      html`<section>
        <h2>${index === 0 ? title : `${title}, continued`}</h2>
        ${parts}
      </section>`,
  );
}

/** The content of a section with any number of `blocks`, none of which is taller than `lineCount` lines of text. */
export const renderBlocks = (blocks, lineCount) =>
  renderChunks(blocks, Math.floor(MAX_LINES_PER_SECTION / lineCount), (chunk) => chunk);

/** A report's last section, which ends with the signature lines. */
export function renderSignedSection(title, content) {
  const signatures = html`<div class="signatures">
    <div class="note">Fellow’s signature and date</div>
    <div class="note">Program director’s signature and date</div>
  </div>`;
  return renderSection(title, [content, signatures]);
}

export const renderNote = (text) => html`<p class="note">${text}</p>`;

export const renderStarterNotice = (areTargetsConfirmed) =>
  !areTargetsConfirmed && renderNote(`${STARTER_TARGETS_NOTICE}.`);

export const renderBar = (fraction) =>
  html`<div class="track"><div class="bar" style="width: ${(fraction * 100).toFixed(1)}%"></div></div>`;

export const renderRequirementName = ({label, body, role}) =>
  html`${label} <span class="detail qualifier">${role === 'primary' ? `${body}, primary` : body}</span>`;

export const listNumericColumns = (...labels) => labels.map((label) => ({label, isNumeric: true}));

/** `columns` are `{label, isNumeric?}`. A cell is text, a number or markup. */
export function renderTable({columns, rows, totalRow, emptyMessage, isDense = false}) {
  if (rows.length === 0) {
    return renderNote(emptyMessage);
  }
  const getClass = (index) => columns[index].isNumeric && 'numeric';
  const renderCells = (cells) =>
    cells.map((cell, index) => html`<td class="${getClass(index)}">${formatCell(cell)}</td>`);
  const renderRows = (chunk, isLast) =>
    html`<table class="${isDense && 'matrix'}">
      <thead>
        <tr>
          ${columns.map(({label}, index) => html`<th class="${getClass(index)}">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${chunk.map(
          (cells) =>
            html`<tr>
              ${renderCells(cells)}
            </tr>`,
        )}
        ${
          isLast &&
          totalRow &&
          html`<tr class="total">
            ${renderCells(totalRow)}
          </tr>`
        }
      </tbody>
    </table>`;
  return renderChunks(rows, MAX_ROWS_PER_SECTION, renderRows);
}

/** A table of `rows`, which are `{name, primary, assisting}`, with a total row. */
export function renderRoleTable(nameLabel, rows, emptyMessage) {
  const listCells = (row) => [row.name, row.primary, row.assisting, countBothRoles(row)];
  return renderTable({
    columns: [{label: nameLabel}, ...listNumericColumns('Primary', 'Assisting', 'Total')],
    rows: rows.map(listCells),
    totalRow: listCells({name: 'Total', ...sumRoleCounts(rows)}),
    emptyMessage,
  });
}
