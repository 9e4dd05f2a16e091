import fc from 'fast-check';
import {CATALOG} from '../../../testing/fixtures';
import {previewCsv} from '../../../testing/spreadsheets';
import {buildCaseCsv} from '../cases/caseCsv';
import {containsIdentifier} from '../text/deidentification';

const PROPERTY_OPTIONS = {seed: 9, numRuns: 150};
const CUSTOM_PROCEDURES = [
  {name: 'Retinal graft', category: 'other'},
  {name: 'Retinal graft', category: 'PPV'},
  {name: 'PPV/SB', category: 'SB'},
  {name: '+"Gas", 67036', category: 'injection'},
];

const textArbitrary = fc
  .array(fc.constantFrom('+PVD', 'Muñ', '眼', 'a', '0', ' ', '\t', ',', ';', '|', '"', "'", '=', '-', '@'), {
    minLength: 1,
    maxLength: 6,
  })
  .map((parts) => parts.join('').slice(0, 12).trim())
  .filter((text) => text && !containsIdentifier(text));

const logArbitrary = fc.array(
  fc.record({
    surgeryDate: fc.constantFrom('2026-07-01', '2026-08-09', '2027-01-14'),
    procedure: fc.oneof(fc.constantFrom(...CATALOG.procedures), fc.constantFrom(...CUSTOM_PROCEDURES)),
    diagnosis: textArbitrary,
    role: fc.constantFrom('primary', 'assisting'),
    locationName: fc.constantFrom('Location A', 'Closed clinic'),
    attendingName: textArbitrary,
    stepKeys: fc.constant([]),
    patientCode: fc.option(textArbitrary),
  }),
  {minLength: 1},
);

function toCaseFields({procedure, locationName, patientCode, stepKeys, ...fields}) {
  return {
    ...fields,
    procedureId: procedure.name,
    category: procedure.category,
    locationId: locationName,
    patientCode: patientCode ?? '',
  };
}

test('importing an export into an empty log gives the same cases', async () => {
  const property = fc.asyncProperty(logArbitrary, async (log) => {
    const {ready} = await previewCsv(buildCaseCsv(log));
    const importedCases = ready.map(({values, options: {procedureId: option}}) => ({
      ...values,
      procedureId: option.label,
      category: option.category,
    }));
    expect(importedCases).toEqual(log.map(toCaseFields));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('importing an export into its own log adds nothing', async () => {
  const property = fc.asyncProperty(logArbitrary, async (log) => {
    const {duplicates} = await previewCsv(buildCaseCsv(log), {cases: log.map(toCaseFields)});
    expect(duplicates).toHaveLength(log.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
