import {sortStepKeys, STEP_LABELS} from '../../domain/operations/steps';
import {Row} from '../layout/Layout';
import {Badge} from '../status/Badge';

/** A badge for each step, followed by `children`. Renders nothing without either. */
export function StepBadges({stepKeys, children}) {
  return (
    (stepKeys.length > 0 || children) && (
      <Row wrap gap="xs">
        {sortStepKeys(stepKeys).map((key) => (
          <Badge key={key} label={STEP_LABELS[key]} />
        ))}
        {children}
      </Row>
    )
  );
}
