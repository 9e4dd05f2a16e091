import {buildCase, CATALOG} from '../../../testing/fixtures';
import {listSuggestedStepKeys} from './stepSuggestions';
import {listProcedureCases} from './suggestions';

function listKeys(cases, name) {
  const procedure = CATALOG.procedures.find(({id}) => id === name);
  return listSuggestedStepKeys(listProcedureCases(cases, procedure), procedure);
}

test('the steps that the fellow most often adds are first', () => {
  const cases = [['pfo', 'silicone_oil'], ['silicone_oil']].map((stepKeys) => buildCase({stepKeys}));
  expect(listKeys(cases, 'PPV for RD').slice(0, 3)).toEqual(['silicone_oil', 'pfo', 'endolaser']);
});

test('a procedure that the fellow has not logged gets its typical steps', () => {
  expect(listKeys([buildCase({stepKeys: ['pfo']})], 'Scleral buckle')).toEqual(['cryopexy', 'drainage', 'sf6', 'c3f8']);
});

test('a step that is part of the procedure is not offered', () => {
  expect(listKeys([], 'PPV + ILM peel')).not.toContain('ilm_peel');
});
