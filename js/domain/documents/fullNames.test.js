import {CATALOG} from '../../../testing/fixtures';
import {formatFullSteps, getFullProcedureName} from './fullNames';

test('a combined procedure is spelled out', () => {
  expect(getFullProcedureName({name: 'Complex RD repair + SB'})).toBe(
    'Complex retinal detachment repair with scleral buckle',
  );
});

test('no catalog procedure keeps an abbreviation', () => {
  const keepsAbbreviation = (procedure) =>
    procedure.name
      .match(/[A-Z]{2,}/g)
      ?.some((word) => getFullProcedureName(procedure).toUpperCase().split(' ').includes(word));
  expect(CATALOG.procedures.filter(keepsAbbreviation)).toEqual([]);
});

test('a custom procedure keeps its name and is marked', () => {
  expect(getFullProcedureName({name: 'PPV + AMG', custom: true})).toBe('PPV + AMG (custom)');
});

test('steps are spelled out in operative order', () => {
  expect(formatFullSteps(['silicone_oil', 'ilm_peel'])).toBe('Internal limiting membrane peel, silicone oil');
});
