import {CATALOG} from '../../../testing/fixtures';
import {vectors} from '../../../vectors/operations.json';
import {parseOperation} from './parseOperation';

const parse = (text, diagnosis = '', cptText = '') => parseOperation({text, cptText, diagnosis}, CATALOG.procedures);

test.each(vectors)(
  'reads "$text" "$cptText" for $diagnosis as $procedure',
  ({procedure, requirementKeys, ...input}) => {
    const {candidates, unknownTerms} = parseOperation(input, CATALOG.procedures);
    expect({...candidates[0], unknownTerms}).toMatchObject({procedureId: procedure, requirementKeys, unknownTerms: []});
  },
);

test.each(CATALOG.procedures)('reads the name $name as that procedure', ({name}) => {
  const {candidates, isCertain} = parse(name);
  expect({...candidates[0], isCertain}).toMatchObject({procedureId: name, stepKeys: [], isCertain: true});
});

describe('steps', () => {
  test.each([
    ['25g PPV/SB/PPL/EL/SO OS', ['lensectomy', 'endolaser', 'silicone_oil']],
    ['PPV, injection of 20% SF6 gas', ['sf6']],
    ['PPV/laser/air', ['endolaser', 'fluid_air_exchange']],
    ['PPV, silicone oil exchange', ['oil_removal', 'silicone_oil']],
    ['PPV/EL without gas', ['endolaser']],
    ['PPV/EL, possible oil', ['endolaser']],
    ['PPV/EL (s/p SB)', ['endolaser']],
    ['SB/laser', []],
  ])('"%s" for an RRD has %j', (text, expected) => {
    expect(parse(text, 'RRD').candidates[0].stepKeys).toEqual(expected);
  });
});

describe('eye', () => {
  test.each([
    [['PPV O.D.'], 'right'],
    [['Left vitrectomy'], 'left'],
    [['PRP OU'], 'both'],
    [['', '', '67036-LT'], 'left'],
    [['', '', '67228-50'], 'both'],
    [['PPV', 'VH, right eye'], 'right'],
    [['PPV OS', 'VH, right eye'], 'left'],
    [['PPV', 'PDR OU'], null],
    [['Re-do PPV'], null],
  ])('%j gives %s', (inputs, expected) => {
    expect(parse(...inputs).eye).toBe(expected);
  });
});

describe('certainty', () => {
  test('an unknown term is reported and makes the result uncertain', () => {
    expect(parse('PPV/tube shunt/EL', 'PDR')).toMatchObject({isCertain: false, unknownTerms: ['tube shunt']});
  });

  test('an unknown CPT number is reported', () => {
    expect(parse('', 'VH', '67036, 66180')).toMatchObject({isCertain: false, unknownTerms: ['66180']});
  });

  test.each([
    ['a peel without a diagnosis', ['PPV/MP']],
    ['a possible buckle', ['PPV +/- SB', 'RRD']],
    ['a suspected detachment', ['PPV', 'VH, r/o RD']],
    ['wording that contradicts its CPT number', ['Scleral buckle', 'RRD', '67108']],
    ['a discontinued operation', ['', 'VH', '67036-53']],
    ['a repair that names no method', ['RD repair', 'RRD']],
    ['text past the length limit', [`PPV${' '.repeat(600)}SB`]],
  ])('%s is uncertain', (_description, inputs) => {
    expect(parse(...inputs).isCertain).toBe(false);
  });

  test('a possible step without credit leaves the result certain', () => {
    expect(parse('PPV, possible gas', 'RRD').isCertain).toBe(true);
  });

  test.each(['', '?', 'constructor', '__proto__'])('"%s" has no candidate', (text) => {
    expect(parse(text)).toMatchObject({candidates: [], isCertain: false});
  });
});

describe('custom procedures', () => {
  function parseWithCustom(text, name) {
    const custom = {id: 'custom', name, custom: true, category: 'PPV', requirementKeys: ['vitrectomy']};
    return parseOperation({text}, [...CATALOG.procedures, custom]);
  }

  test('one is found by its name, with the steps that follow it', () => {
    const {candidates, isCertain} = parseWithCustom('port delivery/EL', 'Port delivery');
    expect({...candidates[0], isCertain}).toMatchObject({
      procedureId: 'custom',
      stepKeys: ['endolaser'],
      isCertain: true,
    });
  });

  test('one that is named in shorthand ranks below the reading with more credit', () => {
    const {candidates} = parseWithCustom('PPV/SB', 'PPV/SB');
    expect(candidates.map(({procedureId}) => procedureId)).toEqual(['PPV + SB', 'custom']);
  });
});
