import {EmptyState} from '../../components/EmptyState';
import {Stack} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';

export function ProgressStep({wizard: {progress}}) {
  const percentage = Math.round(progress.fraction * 100);
  return (
    <Screen title="Import cases">
      <EmptyState icon="table-arrow-down" title={progress.label} message="Keep Plana open until this finishes.">
        <Stack
          accessible
          role="progressbar"
          aria-label={progress.label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}>
          <ProgressBar fraction={progress.fraction} />
          <Text variant="caption" color="textMuted" align="center">
            {percentage}%
          </Text>
        </Stack>
      </EmptyState>
    </Screen>
  );
}
