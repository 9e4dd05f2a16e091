import {Badge} from '../../components/status/Badge';
import {describePaceGap, isSurgicalGap} from '../../domain/progress/pace';

/** The pace of one requirement. Only a surgical gap is a warning. */
export function PaceBadge({progress, hasStarted = true}) {
  if (!hasStarted) {
    return <Badge tone="neutral" label="Not started" />;
  }
  if (progress.paceGap > 0) {
    return <Badge tone={isSurgicalGap(progress) ? 'warning' : 'neutral'} label={describePaceGap(progress)} />;
  }
  return <Badge tone="success" label={progress.isMet ? 'Met' : 'On pace'} />;
}
