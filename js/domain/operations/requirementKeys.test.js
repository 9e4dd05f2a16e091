import {getRequirementKeys} from './requirementKeys';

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
