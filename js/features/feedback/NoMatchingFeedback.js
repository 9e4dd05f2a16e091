import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/status/EmptyState';

export function NoMatchingFeedback({message, onClearFilters}) {
  return (
    <EmptyState isCompact icon="magnify" title="No feedback matches" message={message}>
      <Button label="Clear filters" variant="outlined" onPress={onClearFilters} />
    </EmptyState>
  );
}
