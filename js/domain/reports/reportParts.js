// The building blocks of PDF reports. All text is escaped, because the phone's converter runs scripts.
//
// WebKit, which prints on iOS, repeats no page margin box, fixed element or table header. So every section is short
// enough for one page, is never split, and names the report's subject and period in its heading.
import {countBothRoles, sumRoleCounts} from '../progress/logSummary';
import {STARTER_TARGETS_NOTICE} from '../progress/requirements';
import {formatNumber, joinDetails} from '../text/formatting';
import {DISCLAIMER} from '../text/labels';
import {html} from './html';
import {PAGE_BREAK, renderPages} from './pages';
import {renderCaptionStyle, REPORT_STYLE} from './reportStyle';

export const NO_CASES_MESSAGE = 'No cases were logged for this period.';
export const NO_REQUIREMENTS_MESSAGE = 'The program has no requirements.';

// In points, as in REPORT_STYLE.
const ROW_SIZES = {lineHeight: 13.5, padding: 4.5, charactersPerLine: 55};
const DENSE_ROW_SIZES = {lineHeight: 11.5, padding: 3, charactersPerLine: 68};
// The total row and a note.
const TABLE_FOOTER_HEIGHT = 50;

/** Only the first cell, a name, can be long enough to wrap. */
function estimateRowHeight([name], {lineHeight, padding, charactersPerLine}) {
  const lineCount = typeof name === 'string' ? Math.ceil(name.length / charactersPerLine) : 1;
  return lineCount * lineHeight + padding;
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

/** Returns one section, and a further one on a new page for each PAGE_BREAK in `content`. */
export function renderSection(title, content) {
  const sections = [[]];
  for (const part of [content].flat(Infinity)) {
    if (part === PAGE_BREAK) {
      sections.push([]);
    } else {
      sections.at(-1).push(part);
    }
  }
  return sections.map(
    (parts, index) =>
      html`<section class="${index > 0 && 'new-page'}">
        <h2>${index === 0 ? title : `${title}, continued`}</h2>
        ${parts}
      </section>`,
  );
}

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
export function renderTable({columns, rows, totalRow, emptyMessage, isDense = false, followsTitle}) {
  if (rows.length === 0) {
    return renderNote(emptyMessage);
  }
  const getClass = (index) => columns[index].isNumeric && 'numeric';
  const renderCells = (cells) =>
    cells.map((cell, index) => html`<td class="${getClass(index)}">${formatCell(cell)}</td>`);
  const renderRows = (pageRows, isLast) =>
    html`<table class="${isDense && 'matrix'}">
      <thead>
        <tr>
          ${columns.map(({label}, index) => html`<th class="${getClass(index)}">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${pageRows.map(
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
  return renderPages(rows, {
    getHeight: (cells) => estimateRowHeight(cells, isDense ? DENSE_ROW_SIZES : ROW_SIZES),
    footerHeight: TABLE_FOOTER_HEIGHT,
    followsTitle,
    renderPage: renderRows,
  });
}

/** A table of `rows`, which are `{name, primary, assisting}`, with a total row. `options` go to renderTable. */
export function renderRoleTable(nameLabel, rows, options) {
  const listCells = (row) => [row.name, row.primary, row.assisting, countBothRoles(row)];
  return renderTable({
    columns: [{label: nameLabel}, ...listNumericColumns('Primary', 'Assisting', 'Total')],
    rows: rows.map(listCells),
    totalRow: listCells({name: 'Total', ...sumRoleCounts(rows)}),
    emptyMessage: NO_CASES_MESSAGE,
    ...options,
  });
}
