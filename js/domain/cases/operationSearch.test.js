import {CATALOG} from '../../../testing/fixtures';
import {searchOperations} from './operationSearch';

function getResults(query, {diagnosis = '', caseCounts = {}} = {}) {
  const options = {procedures: CATALOG.procedures, diagnosis, caseCounts: new Map(Object.entries(caseCounts))};
  return searchOperations(query, options);
}

const getBestName = (query, options) => getResults(query, options).operations[0].procedureId;

test.each([
  ['25g PPV/SB/PPL/EL/SO OS', 'PPV + SB', ['lensectomy', 'endolaser', 'silicone_oil']],
  ['SB/cryo', 'Scleral buckle', ['cryopexy']],
  ['SB/cry', 'Scleral buckle', ['cryopexy']],
  ['Yama', 'PPV + secondary IOL', []],
  ['pneu', 'Pneumatic retinopexy', []],
  ['67042', 'PPV + ILM peel', []],
])('the best match for "%s" is %s with %j', (query, procedureId, stepKeys) => {
  expect(getResults(query).operations[0]).toMatchObject({procedureId, stepKeys});
});

test.each(['PPV/MP/EL/FAX/SF6', 'SB/cryo', 'Yamane', 'pars plana vitrectomy with endolaser', 'silicone oil removal'])(
  'each keystroke of "%s" has a result',
  (text) => {
    const prefixes = Array.from(text, (_, index) => text.slice(0, index + 1));
    expect(prefixes.filter((prefix) => getResults(prefix).operations.length === 0)).toEqual([]);
  },
);

test('each catalog name finds its own procedure, however frequent another is', () => {
  const names = CATALOG.procedures.map(({name}) => name);
  expect(names.map((name) => getBestName(name, {caseCounts: {'PPV for RD': 500}}))).toEqual(names);
});

test('the fellow’s most frequent procedure leads the matches of a partial name', () => {
  expect(getBestName('pp', {caseCounts: {'PPV + PRP': 9, 'PPV for RD': 4}})).toBe('PPV + PRP');
});

test('ambiguous shorthand prefers the reading that the fellow logs far more often', () => {
  expect(getBestName('PPV/EL', {caseCounts: {'PPV + PRP': 40, 'PPV + focal endolaser': 1}})).toBe('PPV + PRP');
});

test('the form’s diagnosis decides among vitrectomies', () => {
  expect(getBestName('PPV/MP', {diagnosis: 'Macular hole'})).toBe('PPV + ILM peel');
});

test('an unknown term is reported', () => {
  expect(getResults('PPV/xyzzy/EL').unknownTerms).toEqual(['xyzzy']);
});

test('an incomplete term chooses no eye', () => {
  expect(getResults('PPV rig').eye).toBeNull();
});

test('a combined operation is also offered under the procedures of its parts', () => {
  const names = getResults('25g PPV/SB/PPL/EL/SO OS').operations.map(({procedureId}) => procedureId);
  expect(names).toEqual(['PPV + SB', 'Complex RD repair + SB', 'PPV + lensectomy']);
});
