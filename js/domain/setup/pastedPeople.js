// Parsing of a roster that was copied from a spreadsheet or from an email's address line.
import Papa from 'papaparse';
import {formatPlainName} from '../text/attendingNames';
import {listPastedLines} from './pastedText';
import {parseClass, parseRosterDate, parseRole} from './roleCells';

const HEADER_FIELD = /^\s*(?:to|cc|bcc|from):/i;
const CELL_DELIMITERS = ['\t', '<', ';'];
const ADDRESS_DELIMITERS = /[\s<>[\](),;:"]+/;
// A comma inside a name, as in `Okafor, Ada <ada@example.org>`, follows no address.
const RECIPIENT_SEPARATOR = /;|,(?<=(?:@[^\s,]+|@\S+ \([^()]*\)) ?,)/;
const OUTER_PUNCTUATION = /^[ :–—|-]+|[ :–—|-]+$/g;
const DATE_LIKE_CELL = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}$/;
const COLUMN_PATTERNS = {
  givenName: /^(?:first|given)(?: ?name)?$/i,
  surname: /^(?:(?:last|family)(?: ?name)?|surname)$/i,
  name: /^(?:(?:full|display) )?name$/i,
  email: /^(?:\w+ )?e-?mail(?: address)?$/i,
  year: /^(?:fellowship )?year$/i,
  start: /\bstart\b/i,
  end: /\bend\b/i,
};

function listAddresses(text) {
  const words = text.toLowerCase().split(ADDRESS_DELIMITERS);
  return [...new Set(words.filter((word) => word.includes('@')).map((word) => word.replace(/^'|['.]$/g, '')))];
}

function splitCells(text) {
  const delimiter = CELL_DELIMITERS.find((character) => text.includes(character)) ?? ',';
  const [cells = []] = Papa.parse(text.replace(/^ +/, ''), {delimiter}).data;
  return cells.map((cell) => cell.trim().replace(/^'(.*)'$/, '$1'));
}

/** Returns the key in COLUMN_PATTERNS of each cell, or null if `text` is not a header row. */
function parseHeader(text) {
  const keys = splitCells(text).map((cell) =>
    Object.keys(COLUMN_PATTERNS).find((key) => COLUMN_PATTERNS[key].test(cell)),
  );
  return keys.includes('email') ? keys : null;
}

/** "Ada Okafor ada@example.org Attending" → ["Ada Okafor", "Attending"]. */
function splitAtAddresses(cell) {
  const words = cell.split(/\s+/).map((word) => (word.includes('@') ? '\t' : word));
  return words
    .join(' ')
    .split('\t')
    .map((part) => part.replace(OUTER_PUNCTUATION, '').replace(/^\((.*)\)$/, '$1'));
}

/** Without a header, the name is the first cell of text, or the first two if the first is one word. */
function inferName(cells) {
  const [first = '', second = ''] = cells.filter((cell) => /^\p{L}[^\d]*(?:$|[[(])/u.test(cell) && !parseRole(cell));
  return /[\s,]/.test(first) ? first : `${first} ${second}`;
}

function parseFellowship(cells, columns, today) {
  const dateCells =
    columns.start || columns.end ? [columns.start, columns.end] : cells.filter((cell) => DATE_LIKE_CELL.test(cell));
  if (dateCells.length > 0) {
    return {start: parseRosterDate(dateCells[0] ?? ''), end: parseRosterDate(dateCells[1] ?? '')};
  }
  return parseClass([...cells, columns.year && `year ${columns.year}`].join('\t'), today);
}

function parsePerson(text, header, today) {
  const rawCells = splitCells(text);
  const columns = Object.fromEntries((header ?? []).map((key, index) => [key, rawCells[index]]));
  const cells = rawCells.flatMap(splitAtAddresses);
  const name = columns.name || [columns.givenName, columns.surname].join(' ').trim() || inferName(cells);
  const {start, end} = parseFellowship(cells, columns, today);
  return {
    emails: listAddresses(text),
    name: formatPlainName(name),
    role: cells.map(parseRole).find(Boolean) ?? null,
    fellowshipStart: start,
    fellowshipEnd: end,
  };
}

/**
 * Returns `{lineNumber, text, emails, name, role, fellowshipStart, fellowshipEnd}` for each row or recipient in
 * `pastedText`. Only header rows are omitted, so an unreadable line is returned too. An unreadable value is null.
 */
export function parsePeople(pastedText, today) {
  let header = null;
  return listPastedLines(pastedText).flatMap(({lineNumber, text: line}) => {
    const columnKeys = parseHeader(line);
    if (columnKeys) {
      header = columnKeys;
      return [];
    }
    const content = line.replace(HEADER_FIELD, '');
    const isAddressLine = !line.includes('\t') && (line.includes('<') || listAddresses(line).length > 1);
    const entries = isAddressLine ? content.split(RECIPIENT_SEPARATOR).filter((text) => text.trim()) : [content];
    const entryHeader = isAddressLine || splitCells(content).length === 1 ? null : header;
    return entries.map((text) => ({lineNumber, text: text.trim(), ...parsePerson(text, entryHeader, today)}));
  });
}
