import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {joinRequirementLabels, listCreditedRequirements} from '../../domain/cases/credit';
import {selectCaseRequirements} from './procedureSelectors';

/** A sentence that names what an operation counts toward. Other props go to Text. */
export function CreditText({procedure, stepKeys, ...props}) {
  const requirements = listCreditedRequirements(useSelector(selectCaseRequirements), procedure, stepKeys);
  return (
    <Text variant="caption" color="textMuted" {...props}>
      Counts toward {joinRequirementLabels(requirements) || 'your total only'}
    </Text>
  );
}
