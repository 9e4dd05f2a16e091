import {CATALOG} from '../../../testing/fixtures';
import {createProcedureMatcher} from './procedureMatching';

function listCandidates(cells, {procedures = CATALOG.procedures, isExport = false} = {}) {
  return createProcedureMatcher(procedures, {isExport})({procedure: '', cpt: '', category: '', ...cells});
}

const listNames = (procedure, cpt = '') => listCandidates({procedure, cpt}).map(({label}) => label);

test.each([
  ['scleral  BUCKLE', 'Scleral buckle'],
  ['ROSO', 'Oil removal'],
  ['SB + PPV', 'PPV + SB'],
  ['25g PPV w/ ILM peel OD', 'PPV + ILM peel'],
  ['67042', 'PPV + ILM peel'],
  ['PPV for RD (67108)', 'PPV for RD'],
])('%s is %s', (text, expected) => {
  expect(listNames(text)).toEqual([expected]);
});

test.each(['PPV +/- SB', 'PPV w/o SB', 'PRP OU', 'Retinal graft', '?', ''])('"%s" matches nothing', (text) => {
  expect(listNames(text)).toEqual([]);
});

test('a CPT number matches when the description is unknown', () => {
  expect(listNames('Vitrectomy with removal of a membrane', '67041.0')).toEqual(['PPV + ERM peel']);
});

test('a shared CPT number is ambiguous', () => {
  expect(listNames('Detachment repair, with or without scleral buckle', '67108')).toEqual(['PPV for RD', 'PPV + SB']);
});

test('a description settles a shared CPT number', () => {
  expect(listNames('Vit buckle', '67108')).toEqual(['PPV + SB']);
});

test('a shared abbreviation is ambiguous', () => {
  expect(listNames('MP')).toEqual(['PPV + ERM peel', 'PPV + ILM peel']);
});

test('a CPT number settles a shared abbreviation', () => {
  expect(listNames('MP', '67042')).toEqual(['PPV + ILM peel']);
});

test('a name and a CPT number that disagree are ambiguous', () => {
  expect(listNames('PPV', '67041')).toEqual(['PPV', 'PPV + ERM peel']);
});

test('two CPT numbers in a cell are ambiguous', () => {
  expect(listNames('', '67036, 67107')).toEqual(['PPV', 'Scleral buckle']);
});

test('in an export, a custom name is not read as an abbreviation', () => {
  expect(listCandidates({procedure: 'PPV/SB', category: 'Other'}, {isExport: true})).toMatchObject([
    {label: 'PPV/SB', category: 'other', isNew: true},
  ]);
});

test('an export reuses an existing custom procedure', () => {
  const procedures = [{id: 'graft', name: 'Retinal graft', category: 'other'}];
  expect(listCandidates({procedure: 'Retinal graft', category: 'Other'}, {procedures, isExport: true})).toMatchObject([
    {value: 'graft'},
  ]);
});

test('an export creates no procedure whose name has a record number', () => {
  expect(listCandidates({procedure: 'Graft 12345678', category: 'Other'}, {isExport: true})).toEqual([]);
});

test('another file creates no procedure unasked', () => {
  expect(listCandidates({procedure: 'Retinal graft', category: 'Other'})).toEqual([]);
});
