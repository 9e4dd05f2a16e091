import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {createStyleHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';

export function ProgressStep({wizard: {progress}}) {
  const styles = useStyles();
  const percentage = Math.round(progress.fraction * 100);
  return (
    <Screen title="Import cases">
      <EmptyState icon="table-arrow-down" title={progress.label} message="Keep Plana open until this finishes.">
        <View
          accessible
          role="progressbar"
          aria-label={progress.label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}>
          <View style={[styles.bar, {width: `${percentage}%`}]} />
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {percentage}%
        </Text>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.border},
  bar: {height: 8, borderRadius: RADII.pill, backgroundColor: colors.brand},
}));
