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
