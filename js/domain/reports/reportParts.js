// The building blocks of PDF reports. All text is escaped, because the phone's converter runs scripts.
import {countBothRoles, sumRoleCounts} from '../progress/logSummary';
import {STARTER_TARGETS_NOTICE} from '../progress/requirements';
import {formatNumber} from '../text/formatting';
import {DISCLAIMER} from '../text/labels';
import {html} from './html';
import {REPORT_STYLE} from './reportStyle';

export const NO_CASES_MESSAGE = 'No cases were logged for this period.';
export const NO_REQUIREMENTS_MESSAGE = 'The program has no requirements.';

const formatCell = (cell) => (typeof cell === 'number' ? formatNumber(cell) : cell);

const renderTerms = (pairs) =>
  pairs.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${formatCell(value)}</dd>
      </div>`,
  );

/** Returns a complete HTML document as a string. `details` are `[label, value]` pairs below the title. */
export function renderDocument({kind, title, details, sections}) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${kind} – ${title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <div class="brand">Plana · ${kind}</div>
          <h1>${title}</h1>
          <dl>${renderTerms(details)}</dl>
        </header>
        ${sections}
        <footer>${DISCLAIMER}</footer>
      </body>
    </html>`.text;
}

/** A row of headline figures from `[label, value]` pairs. */
export const renderFigures = (pairs) => html`<dl class="figures">${renderTerms(pairs)}</dl>`;

/** A section stays on one page unless `canBreak` is set. */
export function renderSection(title, content, {canBreak = false} = {}) {
  return html`<section class="${!canBreak && 'unbroken'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A report's last section. The signature lines stay on the page of the last of `blocks`, so they are never alone. */
export function renderSignedSection(title, blocks) {
  const signedBlock = html`<div class="unbroken">
    ${blocks.at(-1)}
    <div class="signatures">
      <div class="note">Fellow’s signature and date</div>
      <div class="note">Program director’s signature and date</div>
    </div>
  </div>`;
  return renderSection(title, [blocks.slice(0, -1), signedBlock], {canBreak: blocks.length > 1});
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
export function renderTable({columns, rows, totalRow, emptyMessage}) {
  if (rows.length === 0) {
    return renderNote(emptyMessage);
  }
  const getClass = (index) => columns[index].isNumeric && 'numeric';
  const renderCells = (cells) =>
    cells.map((cell, index) => html`<td class="${getClass(index)}">${formatCell(cell)}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({label}, index) => html`<th class="${getClass(index)}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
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
