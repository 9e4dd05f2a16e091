import {attachProgramRequirements, getRequirementKeys} from './requirementKeys';

const PPV_FOR_RD = {requirementKeys: ['vitrectomy', 'rd_repair']};

test('steps add their credit to that of the procedure', () => {
  expect(getRequirementKeys(PPV_FOR_RD, ['scleral_buckle', 'lensectomy', 'endolaser'])).toEqual([
    'vitrectomy',
    'rd_repair',
    'scleral_buckle',
    'lens_surgery',
  ]);
});

test('a requirement that the procedure and two steps earn is listed once', () => {
  expect(getRequirementKeys({requirementKeys: ['macular_surgery']}, ['erm_peel', 'ilm_peel'])).toEqual([
    'macular_surgery',
  ]);
});

describe('a program’s own requirement', () => {
  const TRAUMA = {key: 'program-trauma', body: 'Program', procedureIds: ['open-globe'], stepKeys: ['retinectomy']};
  const getKeys = (id, stepKeys) =>
    getRequirementKeys(attachProgramRequirements({id, requirementKeys: []}, [TRAUMA]), stepKeys);

  test.each([
    ['a chosen procedure', 'open-globe', []],
    ['a chosen step', 'ppv', ['endolaser', 'retinectomy']],
    ['a chosen procedure with a chosen step', 'open-globe', ['retinectomy']],
  ])('is credited once by %s', (_description, id, stepKeys) => {
    expect(getKeys(id, stepKeys)).toEqual(['program-trauma']);
  });

  test('is not credited by other procedures and steps', () => {
    expect(getKeys('ppv', ['endolaser'])).toEqual([]);
  });
});
