import {
  isActivityCountColumn,
  isRoleColumn,
  isStepColumn,
  isStepHeader,
  listTallyIndexes,
  isRowNumberColumn,
} from './columnContents';
import {COLUMNS, EXPORT_ONLY_COLUMNS} from './columns';
import {listWords} from './textKeys';

/**
 * For each key of COLUMNS, its index in the file, or null if it is not imported. A list column has an array of indexes.
 *
 * @typedef {Record<keyof COLUMNS, ?number | number[]>} ColumnMapping
 */

// Those of release 1.1.0, which every later export also has.
const EXPORTED_COLUMNS = [
  'date',
  'procedure',
  'category',
  'cpt',
  'diagnosis',
  'role',
  'location',
  'attending',
  'patientCode',
];
const PARENTHESIZED_SUFFIX = /\((?!choice=)[^()]*\)\s*$/;
const MAX_HEADER_LENGTH = 200;
// A header with one of these words is about something other than its keyword: "Date of birth", "Hospital number".
const OTHER_SUBJECT =
  /\b(birth|dob|patient|pt|mrn|notes?|comments?|duration|length|minutes|year|entered|created|modified|submission|recorded|follow|scheduled)\b|\b(id|no|number|start|end)$|(?<!date )\btime$/;
const STEPS_HEADER =
  /^((additional|other|secondary|second|third|concurrent|associated)?(procedure|proc|operation|cpt|cptcode|step)s?\d*|tamponade|adjuncts?|lasertype)$/;
const DIAGNOSIS_HEADER = /^((pre|post)op(erative)?|secondary|second|other|additional)?(diagnos[ie]s|dx|indication)\d*$/;
const CPT_DESCRIPTION_HEADER = /^(cpt|code)(desc|description|name)$/;
// A column with one of these headers is mapped only if its cells fit.
const POSSIBLE_STEPS_HEADER = /^(if)?other|^(details?|description|extras?|additional|subtype)$/;
const POSSIBLE_COUNT_HEADER = /^(number|no|num|n|total|amount|units)$/;

/** "SurgeryDate (m/d/y)" → "surgery date". */
function getHeaderPhrase(header) {
  const text = header.slice(0, MAX_HEADER_LENGTH).replace(PARENTHESIZED_SUFFIX, '');
  return listWords(text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/#/g, ' number ')).join(' ');
}

const getHeaderKey = (header) => getHeaderPhrase(header).replace(/ /g, '');
const listHeaderKeys = (names = '') => names.split(',').map(getHeaderKey).filter(Boolean);

const SINGLE_COLUMNS = Object.keys(COLUMNS).filter((column) => !COLUMNS[column].isList);
const KNOWN_HEADER_KEYS = new Set(SINGLE_COLUMNS.flatMap((column) => listHeaderKeys(COLUMNS[column].headers)));

export const countKnownHeaders = (cells) =>
  new Set(cells.map(getHeaderKey).filter((key) => KNOWN_HEADER_KEYS.has(key))).size;

/** Returns whether `headers` hold each header of Plana's export exactly once. */
export function isPlanaExport(headers) {
  const keys = headers.map(getHeaderKey);
  return EXPORTED_COLUMNS.every(
    (column) => keys.filter((key) => key === getHeaderKey(COLUMNS[column].label)).length === 1,
  );
}

export const isCptDescriptionHeader = (header) => CPT_DESCRIPTION_HEADER.test(getHeaderKey(header));

export const listMappedIndexes = (mapping) =>
  Object.values(mapping)
    .flat()
    .filter((index) => index !== null);

/** @returns {ColumnMapping} */
export function mapColumns(table) {
  const {headers} = table;
  const keys = headers.map(getHeaderKey);
  const phrases = headers.map(getHeaderPhrase);
  const findByName = (names, indexes) =>
    listHeaderKeys(names)
      .map((name) => indexes.find((index) => keys[index] === name))
      .find((index) => index !== undefined);
  const allIndexes = [...headers.keys()];
  const isExport = isPlanaExport(headers);
  const mapping = Object.fromEntries(
    SINGLE_COLUMNS.map((column) => {
      const {label, headers: names} = COLUMNS[column];
      return [column, findByName(isExport && EXPORT_ONLY_COLUMNS.includes(column) ? label : names, allIndexes) ?? null];
    }),
  );
  const listFreeIndexes = () => allIndexes.filter((index) => !listMappedIndexes(mapping).includes(index));

  for (const column of SINGLE_COLUMNS) {
    const {keyword, vagueHeaders} = COLUMNS[column];
    const hasKeyword = (index) =>
      keyword?.test(phrases[index]) && !OTHER_SUBJECT.test(phrases[index]) && !isStepHeader(headers[index]);
    mapping[column] ??= listFreeIndexes().find(hasKeyword) ?? findByName(vagueHeaders, listFreeIndexes()) ?? null;
  }
  mapping.role ??= listFreeIndexes().find((index) => isRoleColumn(table, index)) ?? null;
  mapping.count ??=
    listFreeIndexes().find(
      (index) => POSSIBLE_COUNT_HEADER.test(keys[index]) && isActivityCountColumn(table, index, mapping.procedure),
    ) ?? null;
  mapping.otherDiagnoses = listFreeIndexes().filter((index) => DIAGNOSIS_HEADER.test(keys[index]));
  const isTallySheet = [mapping.procedure, mapping.cpt, mapping.role, mapping.diagnosis].every(
    (index) => index === null,
  );
  mapping.tallies = isTallySheet ? listTallyIndexes(table, listFreeIndexes()) : [];
  mapping.steps = listFreeIndexes().filter(
    (index) =>
      STEPS_HEADER.test(keys[index]) ||
      isStepHeader(headers[index]) ||
      (POSSIBLE_STEPS_HEADER.test(keys[index]) && isStepColumn(table, index)),
  );
  return isRowNumberColumn(table, mapping.count) ? {...mapping, count: null} : mapping;
}

/** Returns the indexes of the unmapped columns that name procedures. Only the user knows if they were done in the case. */
export function listUnmappedStepIndexes(table, mapping) {
  const mappedIndexes = listMappedIndexes(mapping);
  return [...table.headers.keys()].filter((index) => !mappedIndexes.includes(index) && isStepColumn(table, index));
}
