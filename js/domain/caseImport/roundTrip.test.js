import fc from 'fast-check';
import {CATALOG} from '../../../testing/fixtures';
import {previewFile, readSample} from '../../../testing/spreadsheets';
import {buildCaseCsv} from '../cases/caseCsv';
import {toCaseFields} from '../cases/caseFields';
import {pickFields} from '../collections';
import {STEP_KEYS} from '../operations/steps';
import {containsIdentifier} from '../text/deidentification';
import {COMPLICATION_LABELS, EYE_LABELS} from '../text/labels';
import {countDecisions} from './analysis';

const PROPERTY_OPTIONS = {seed: 9, numRuns: 60};
const CUSTOM_PROCEDURES = [
  {name: 'Retinal graft', category: 'other', group: 'other', requirementKeys: []},
  {name: 'Retinal graft', category: 'PPV', group: 'macula', requirementKeys: ['vitrectomy', 'macular_surgery']},
  {name: 'PPV/SB', category: 'SB', group: 'buckle_alone', requirementKeys: []},
  {name: '+"Gas", 67036 x2', category: 'injection', group: 'injection', requirementKeys: ['injection']},
].map((procedure, index) => ({...procedure, id: `custom-${index}`, custom: true}));
const PROCEDURES = [...CATALOG.procedures, ...CUSTOM_PROCEDURES];

const buildTextArbitrary = (...otherParts) =>
  fc
    .array(
      fc.constantFrom(
        '+PVD',
        'Muñoz',
        '眼',
        'OD',
        '0',
        ' ',
        '\t',
        ',',
        ';',
        '|',
        '"',
        "'",
        '=',
        '-',
        '@',
        ...otherParts,
      ),
      {minLength: 1, maxLength: 6},
    )
    .map((parts) => parts.join('').slice(0, 12).trim())
    .filter((text) => text && !containsIdentifier(text));

const logArbitrary = fc.array(
  fc.record({
    surgeryDate: fc.constantFrom('2026-07-01', '2026-08-09', '2027-01-14'),
    procedure: fc.oneof(fc.constantFrom(...CATALOG.procedures), fc.constantFrom(...CUSTOM_PROCEDURES)),
    diagnosis: buildTextArbitrary('RRD'),
    role: fc.constantFrom('primary', 'assisting'),
    locationName: fc.constantFrom('Location A', 'Closed clinic'),
    attendingName: buildTextArbitrary(),
    stepKeys: fc.subarray(STEP_KEYS),
    patientCode: fc.option(buildTextArbitrary()),
    eye: fc.constantFrom(null, ...Object.keys(EYE_LABELS)),
    complicationKeys: fc.subarray(Object.keys(COMPLICATION_LABELS)),
    privateNote: fc.option(buildTextArbitrary('\n')),
  }),
  {minLength: 1},
);

const exportLog = (log) => buildCaseCsv(log, {hasPrivateFields: true});
const toRecord = (row) => ({...row, procedureId: row.procedure.id, locationId: row.locationName});
const describeCase = (values, procedure) => ({
  ...toCaseFields(values),
  procedureId: pickFields(procedure, ['name', 'category', 'group', 'requirementKeys']),
});
const assertForAllLogs = (checkLog) => fc.assert(fc.asyncProperty(logArbitrary, checkLog), PROPERTY_OPTIONS);

test('importing an export into an empty log gives the same cases', () =>
  assertForAllLogs(async (log) => {
    const {ready} = await previewFile(exportLog(log));
    const importedCases = ready
      .filter(({activity}) => !activity)
      .map(({values, options}) => describeCase(values, options.procedureId.procedure));
    expect(importedCases).toEqual(log.map((row) => describeCase(toRecord(row), row.procedure)));
  }));

test('importing an export needs no decision', () =>
  assertForAllLogs(async (log) => {
    expect(countDecisions((await previewFile(exportLog(log))).analysis)).toBe(0);
  }));

test('importing an export into its own log adds nothing', () =>
  assertForAllLogs(async (log) => {
    const getProcedure = (procedureId) => PROCEDURES.find(({id}) => id === procedureId);
    expect((await previewFile(exportLog(log), {cases: log.map(toRecord), getProcedure})).ready).toEqual([]);
  }));

test('an export of release 1.1.0 gives the same cases', async () => {
  const {ready} = await previewFile(readSample('export-1.1.0.csv'));
  expect(ready.map(({values, options}) => describeCase(values, options.procedureId.procedure))).toMatchObject([
    {
      procedureId: {name: 'PPV'},
      stepKeys: [],
      diagnosis: 'Mac-off RRD OD',
      eye: null,
      attendingName: 'Okafor',
      patientCode: 'A1',
    },
    {procedureId: {name: 'Scleral buckle'}, role: 'primary', surgeryDate: '2026-08-03', patientCode: 'A1'},
    {procedureId: {name: 'PRP'}, role: 'assisting', locationId: 'Closed clinic', patientCode: null},
    {procedureId: {name: 'PPV/SB', category: 'PPV', requirementKeys: ['vitrectomy']}, diagnosis: '+PVD'},
  ]);
});
