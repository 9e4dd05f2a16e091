import {ProgressBar} from '../../components/charts/ProgressBar';
import {Text} from '../../components/content/Text';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';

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
