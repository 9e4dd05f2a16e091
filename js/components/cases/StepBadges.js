import {sortStepKeys, STEP_LABELS} from '../../domain/operations/steps';
import {Row} from '../layout/Layout';
import {Badge} from '../status/Badge';

/** Renders nothing for an operation without steps. */
export function StepBadges({stepKeys}) {
  return (
    stepKeys.length > 0 && (
      <Row wrap gap="xs">
        {sortStepKeys(stepKeys).map((key) => (
          <Badge key={key} label={STEP_LABELS[key]} />
        ))}
      </Row>
    )
  );
}
