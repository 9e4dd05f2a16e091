import {buildCase, CATALOG, NOW, TODAY} from '../../../testing/fixtures';
import {getCarryOver, listAttendingNames, listDiagnoses, listProcedureCases, listTopProcedures} from './suggestions';

const listTopNames = (cases) => listTopProcedures(cases, CATALOG.procedures, TODAY).map(({name}) => name);
const activeLocations = CATALOG.locations.filter((location) => !location.archived);

test('a new fellow gets the six most common procedures', () => {
  expect(listTopNames([])).toEqual([
    'PPV + ERM peel',
    'PPV for RD',
    'PPV + ILM peel',
    'PPV',
    'PPV + PRP',
    'Scleral buckle',
  ]);
});

test('procedures are ranked by their frequency in the last 90 days', () => {
  const cases = [
    buildCase({procedureId: 'PDT'}),
    ...['2026-10-18', '2026-10-17'].map((surgeryDate) => buildCase({procedureId: 'Plaque', surgeryDate})),
    buildCase({procedureId: 'Cryopexy', surgeryDate: '2026-10-16'}),
  ];
  expect(listTopNames(cases).slice(0, 3)).toEqual(['Plaque', 'PDT', 'PPV + ERM peel']);
});

test('the diagnoses that the fellow has used precede the typical ones', () => {
  const cases = ['mac-on rrd', 'Giant tear', 'Giant tear'].map((diagnosis) => buildCase({diagnosis}));
  const procedure = CATALOG.procedures.find(({name}) => name === 'PPV for RD');
  expect(listDiagnoses(cases, procedure)).toEqual(['Giant tear', 'mac-on rrd', 'Mac-off RRD']);
});

test('suggestions come from the latest 200 cases of the procedure', () => {
  const cases = Array.from({length: 402}, (_, index) => buildCase({procedureId: index % 2 ? 'PDT' : 'Plaque'}));
  const expected = cases.slice(0, 400).filter(({procedureId}) => procedureId === 'PDT');
  expect(listProcedureCases(cases, {id: 'PDT'})).toEqual(expected);
});

test('a linked misspelling is suggested under the confirmed name', () => {
  const cases = [buildCase({attendingName: 'JL'}), buildCase({attendingName: 'Okafer', attendingMemberId: 'okafor'})];
  expect(listAttendingNames(cases, CATALOG.attendings)).toEqual(['JL', 'Ada Okafor', 'Luis Muñoz']);
});

describe('carry-over', () => {
  test('uses the most recently created case, not the latest surgery', () => {
    const backdated = buildCase({surgeryDate: '2026-12-01', loggedAt: '2027-01-14T00:00:00.000Z', role: 'assisting'});
    expect(getCarryOver([buildCase(), backdated], activeLocations, NOW.toISOString()).role).toBe('assisting');
  });

  test('ignores imported cases', () => {
    expect(getCarryOver([buildCase({importBatchId: 'batch'})], activeLocations, NOW.toISOString())).toBeNull();
  });

  test('omits an archived location', () => {
    expect(
      getCarryOver([buildCase({locationId: 'Closed clinic'})], activeLocations, NOW.toISOString()).locationId,
    ).toBeNull();
  });
});

test('a case that was logged with the clock a year ahead does not outrank a later save in carry-over', () => {
  const cases = [buildCase({loggedAt: '2028-01-14T00:00:00.000Z'}), buildCase({role: 'assisting'})];
  expect(getCarryOver(cases, CATALOG.locations, NOW.toISOString()).role).toBe('assisting');
});
