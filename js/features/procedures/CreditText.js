import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {describeCredit} from '../../domain/cases/credit';
import {selectCaseRequirements} from './procedureSelectors';

/** A sentence that names what an operation counts toward. Other props go to Text. */
export function CreditText({procedure, stepKeys, caseRole, ...props}) {
  const requirements = useSelector(selectCaseRequirements);
  return (
    <Text variant="caption" color="textMuted" {...props}>
      {describeCredit(requirements, procedure, stepKeys, caseRole)}
    </Text>
  );
}
