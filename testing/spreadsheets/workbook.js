// CommonJS, because the browser tests and benchmarks use it too.
const {strToU8, zipSync} = require('fflate');

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MS_PER_DAY = 86_400_000;
// Style 1 has the built-in date format.
const STYLES = '<styleSheet><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

const escapeXml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function buildCell(value, address) {
  if (/^\d{4}-\d\d-\d\d(T\d\d:\d\dZ)?$/.test(value)) {
    return `<c r="${address}" s="1"><v>${(Date.parse(value) - Date.parse('1899-12-30')) / MS_PER_DAY}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

function buildRow(cells, rowIndex) {
  const getAddress = (columnIndex) => `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
  return `<row r="${rowIndex + 1}">${cells.map((value, index) => buildCell(value, getAddress(index))).join('')}</row>`;
}

/**
 * Returns the bytes of an .xlsx file. Each value of `rowsBySheetName` is an array of rows, or the XML of the rows.
 * An ISO date becomes a date cell.
 */
function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`);
  const links = names.map(
    (_, index) => `<Relationship Id="s${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const entries = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.join('')}</sheets></workbook>`],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${links.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    ],
    ['xl/styles.xml', STYLES],
    ...Object.values(rowsBySheetName).map((rows, index) => [
      `xl/worksheets/${index}.xml`,
      `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(buildRow).join('') : rows}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])), {level: 1});
}

module.exports = {buildWorkbook};
