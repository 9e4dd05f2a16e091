import {CATALOG} from '../../../../testing/fixtures';
import {matchOperation} from './operations';

const BLANK_CELLS = {
  procedure: '',
  steps: '',
  cpt: '',
  diagnosis: '',
  category: '',
  count: '',
  group: '',
  requirements: '',
};

const matchCells = (cells, context) =>
  matchOperation({...BLANK_CELLS, ...cells}, {procedures: CATALOG.procedures, ...context});
const summarizeMatch = ({confidence, candidates}) => [confidence, candidates[0]?.label];

test.each([
  [{procedure: 'PPV/EL/FAX', diagnosis: 'Mac-off RRD'}, 'certain', 'PPV for RD · EL/FAX'],
  [{procedure: 'PPV/EL/FAX', diagnosis: 'PDR with VH'}, 'certain', 'PPV + PRP · FAX'],
  [{procedure: 'PPV/Yamane IOL', cpt: '67036'}, 'certain', 'PPV + secondary IOL'],
  [{cpt: '67036, 66850'}, 'certain', 'PPV + lensectomy'],
  [{procedure: 'PPV/EL', diagnosis: 'VH'}, 'certain', 'PPV + focal endolaser'],
  [{procedure: 'PPV/MP'}, 'suggested', 'PPV + ERM peel'],
  [{procedure: 'Yamane without vitrectomy'}, 'suggested', 'PPV + secondary IOL'],
  [{procedure: 'PPV x3'}, 'suggested', 'PPV'],
  [{procedure: 'PRP x3'}, 'suggested', 'PRP × 3'],
  [{procedure: 'PRP x 800 spots'}, 'certain', 'PRP'],
  [{procedure: '25 gauge PPV'}, 'certain', 'PPV'],
  [{procedure: '2 mg Eylea'}, 'certain', 'Intravitreal injection'],
  [{procedure: '41 band/cryo'}, 'certain', 'Scleral buckle · Cryo'],
  [{procedure: 'Retinal graft'}, 'open', undefined],
])('%j is %s: %s', (cells, ...expected) => {
  expect(summarizeMatch(matchCells(cells))).toEqual(expected);
});

test('an unknown number is the reason for a question', () => {
  expect(matchCells({cpt: '67036, 66180'})).toMatchObject({confidence: 'suggested', reason: 'Not understood: “66180”'});
});

test('a CPT description that is not understood is read by its number', () => {
  const match = matchCells({procedure: 'Implant taken out of back of eye', cpt: '67121'}, {hasCptDescriptions: true});
  expect(summarizeMatch(match)).toEqual(['certain', 'Oil removal']);
});

test('wordings that differ in order, gauge and eye are one question', () => {
  expect(matchCells({procedure: '25g MP + PPV OS'}).groupKey).toBe(matchCells({procedure: 'PPV/MP OD'}).groupKey);
});

test.each([
  [{cpt: '67108'}, true],
  [{procedure: '67113'}, true],
  [{procedure: 'PPV/EL/SF6', cpt: '67108'}, false],
  [{procedure: 'PPV/SB', cpt: '67108'}, false],
])('%j may omit a buckle: %s', (cells, expected) => {
  expect(matchCells(cells).mayOmitBuckle).toBe(expected);
});

describe('in an export', () => {
  const matchExported = (cells, context) => matchCells(cells, {isExport: true, ...context}).candidates;

  test('the diagnosis does not change the procedure', () => {
    expect(matchExported({procedure: 'PPV', category: 'PPV', cpt: '67036', diagnosis: 'RRD'})).toMatchObject([
      {value: 'PPV'},
    ]);
  });

  test('a custom name is not read as shorthand', () => {
    expect(matchExported({procedure: 'PPV/SB', category: 'Other'})).toMatchObject([{label: 'PPV/SB', isNew: true}]);
  });

  test('an existing custom procedure is reused', () => {
    const procedures = [{id: 'graft', name: 'Retinal graft', category: 'other'}];
    expect(matchExported({procedure: 'Retinal graft', category: 'Other'}, {procedures})).toMatchObject([
      {value: 'graft'},
    ]);
  });

  test('a name with a record number creates no procedure', () => {
    expect(matchExported({procedure: 'Graft 12345678', category: 'Other'})).toEqual([]);
  });
});
