// A table of any length whose cells wrap. Each page is one section, so that its heading names the subject and period.
import {sumBy} from '../collections';
import {html} from '../reports/html';
import {renderPages} from '../reports/pages';
import {renderSection} from '../reports/reportParts';

// In points.
const TABLE_WIDTH = 525;
const LINE_HEIGHT = 9.5;
const ROW_PADDING = 4;
const CELL_PADDING = 6;
// The mean for the widest of the report's typefaces at 7.5 points, with the space that wrapping leaves unused.
const CHARACTER_WIDTH = 3.95;

/** Belongs in a document once, before its paged lists. */
export const PAGED_LIST_STYLE = html`<style>
  .paged {
    table-layout: fixed;
  }
  .paged th,
  .paged td {
    padding: 1.5pt 3pt;
    font-size: 7.5pt;
    line-height: 9.5pt;
    vertical-align: top;
  }
  .paged div + div {
    color: #546b6c;
  }
</style>`;

const listLines = (cell) => [cell].flat().filter(Boolean);

function estimateRowHeight(cells, columns) {
  const countWrappedLines = (cell, index) =>
    sumBy(listLines(cell), (line) =>
      Math.ceil((line.length * CHARACTER_WIDTH) / (columns[index].width - CELL_PADDING)),
    );
  return Math.max(...cells.map(countWrappedLines)) * LINE_HEIGHT + ROW_PADDING;
}

const renderCell = (cell) => html`<td>${listLines(cell).map((line) => html`<div>${line}</div>`)}</td>`;

/** `columns` are `{label, width}`, with widths that add up to TABLE_WIDTH. A cell is a text, or a text and its detail. */
export function renderPagedList(title, columns, rows) {
  const header = columns.map(
    ({label, width}) => html`<th style="width: ${((100 * width) / TABLE_WIDTH).toFixed(1)}%">${label}</th>`,
  );
  const renderPage = (pageRows) =>
    html`<table class="paged">
      <tr>
        ${header}
      </tr>
      ${pageRows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </table>`;
  const getHeight = (cells) => estimateRowHeight(cells, columns);
  return rows.length > 0 && renderSection(title, renderPages(rows, {getHeight, renderPage}));
}
