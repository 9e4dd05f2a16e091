// The server computes signed totals from the same vectors.
import vectors from '../../../vectors/step_credits.json';
import {getRequirementKeys} from '../operations/requirementKeys';
import {STEP_KEYS} from '../operations/steps';

test('each step has the shared credits', () => {
  const credits = STEP_KEYS.map((key) => [key, getRequirementKeys({requirementKeys: []}, [key])]);
  expect(Object.fromEntries(credits)).toEqual(vectors.creditsByStep);
});

test.each(vectors.operations)(
  '$procedureKeys with $stepKeys has the shared credits',
  ({procedureKeys, stepKeys, expected}) => {
    expect(getRequirementKeys({requirementKeys: procedureKeys}, stepKeys).sort()).toEqual(expected);
  },
);
