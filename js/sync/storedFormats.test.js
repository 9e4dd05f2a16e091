import {upgradeProcedure} from './storedFormats';

test.each([
  [{name: 'PPV + ILM peel', category: 'PPV', custom: false}, 'macula'],
  [{name: 'Scleral buckle', category: 'SB', custom: false}, 'buckle_alone'],
  [{name: 'PPV + ILM peel', category: 'PPV', custom: true}, 'vitreous'],
])('the procedure %j of release 1.1.0 is in the group %s', (procedure, expected) => {
  expect(upgradeProcedure(procedure).group).toBe(expected);
});
