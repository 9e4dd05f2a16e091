import {html} from './html';

/** Writes every character as a CSS escape, so that user text can end neither the string nor the style element. */
const escapeCssString = (text) =>
  Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`).join('');

/** The style that shows `caption` beside every section's heading. */
export const renderCaptionStyle = (caption) =>
  html`<style>
    h2::after {
      content: '${escapeCssString(caption)}';
    }
  </style>`;

/** The print stylesheet of every report. */
export const REPORT_STYLE = html`<style>
  @page {
    size: letter;
    margin: 0.6in;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: #546b6c;
      font: 8pt sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #102a2b;
    font:
      10pt/1.35 Inter,
      -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    padding-bottom: 12pt;
    border-bottom: 2pt solid #0b7575;
  }
  .brand {
    color: #0b7575;
    font-size: 9pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  h1 {
    margin: 4pt 0 8pt;
    font-size: 22pt;
    line-height: 1.15;
  }
  h2 {
    display: flex;
    align-items: baseline;
    gap: 16pt;
    margin: 18pt 0 6pt;
    font-size: 12pt;
  }
  h2::after {
    flex: 1;
    color: #546b6c;
    font-size: 7pt;
    font-weight: 400;
    text-align: right;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 28pt;
    margin: 0;
  }
  dt,
  .detail,
  .note,
  footer {
    color: #546b6c;
    font-size: 8.5pt;
  }
  dd {
    margin: 0;
    font-weight: 600;
  }
  .figures {
    flex-wrap: nowrap;
    gap: 6pt;
    margin-top: 14pt;
    break-inside: avoid;
  }
  .figures div {
    flex: 1;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: #f3f7f7;
  }
  .figures dd {
    font-size: 17pt;
    font-weight: 700;
    white-space: nowrap;
  }
  .unbroken,
  section,
  tr,
  footer {
    break-inside: avoid;
  }
  .new-page {
    break-before: page;
  }
  .new-page h2 {
    margin-top: 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2pt 6pt;
    border-bottom: 0.5pt solid #dde6e6;
    text-align: left;
  }
  th {
    border-bottom: 1pt solid #546b6c;
    color: #546b6c;
    font-size: 8.5pt;
  }
  .numeric {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  th.numeric {
    width: 74pt;
  }
  td.numeric,
  .qualifier {
    white-space: nowrap;
  }
  .total td {
    border-bottom: 0;
    background: #f3f7f7;
    font-weight: 700;
  }
  .matrix th,
  .matrix td {
    padding: 1.25pt 4pt;
    font-size: 8.5pt;
  }
  .matrix th {
    font-size: 8pt;
    vertical-align: bottom;
  }
  .matrix th.numeric {
    width: 50pt;
  }
  .qualifier {
    font-size: 7pt;
  }
  .met {
    color: #17703f;
    font-weight: 600;
  }
  .behind {
    color: #8a5200;
    font-weight: 600;
  }
  .note + .plot {
    margin-top: 8pt;
  }
  .plot b {
    margin-right: 4pt;
  }
  .chart {
    width: 100%;
    fill: #546b6c;
    font-size: 11px;
  }
  .chart line {
    stroke: #dde6e6;
  }
  .chart polyline {
    fill: none;
    stroke: #1db3b3;
    stroke-width: 2.5;
  }
  .chart circle {
    fill: #0b7575;
  }
  blockquote {
    margin: 0 0 7pt;
    padding-left: 8pt;
    border-left: 2pt solid #1db3b3;
    break-inside: avoid;
  }
  blockquote p {
    margin: 0;
  }
  .track {
    width: 100%;
    min-width: 70pt;
    height: 6pt;
    overflow: hidden;
    border-radius: 3pt;
    background: #dde6e6;
  }
  .bar {
    height: 100%;
    background: #1db3b3;
  }
  .note {
    margin: 6pt 0 0;
  }
  footer {
    margin-top: 20pt;
    padding-top: 8pt;
    border-top: 0.5pt solid #dde6e6;
  }
  .choices {
    display: flex;
    gap: 20pt;
    margin-top: 10pt;
  }
  .choices span::before {
    content: '';
    display: inline-block;
    width: 8pt;
    height: 8pt;
    margin-right: 5pt;
    border: 0.75pt solid #102a2b;
  }
  .writing-line {
    height: 24pt;
    border-bottom: 0.5pt solid #b7c6c6;
  }
  .signatures {
    display: flex;
    gap: 24pt;
    margin-top: 44pt;
    break-inside: avoid;
  }
  .signatures div {
    flex: 1;
    padding-top: 3pt;
    border-top: 0.75pt solid #102a2b;
  }
</style>`;
