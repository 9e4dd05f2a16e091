import {StyleSheet} from 'react-native';
import {AnimatedCount} from '../../components/charts/AnimatedCount';
import {ProgressRing} from '../../components/charts/ProgressRing';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Row, Stack} from '../../components/layout/Layout';
import {formatMonth} from '../../domain/progress/months';
import {hasLeftEarly} from '../../domain/progress/trainingDays';
import {formatNumber} from '../../domain/text/formatting';
import {useIsNarrowLayout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {StarterTargetsNotice} from '../stats/RequirementsCard';

/** "+3 vs 18 in Dec" or "same as Dec". */
function describeDifference({difference, lastMonth, lastMonthCount}) {
  const monthName = formatMonth(lastMonth, 'MMM');
  if (difference === 0) {
    return `same as ${monthName}`;
  }
  const sign = difference < 0 ? '−' : '+';
  return `${sign}${formatNumber(Math.abs(difference))} vs ${formatNumber(lastMonthCount)} in ${monthName}`;
}

export function TotalCard({figures, fellowship, onPress}) {
  const {monthDelta} = figures;
  const monthName = hasLeftEarly(fellowship) ? `in ${formatMonth(monthDelta.thisMonth, 'MMM')}` : 'this month';
  const separator = useIsNarrowLayout() ? '\n' : ' · ';
  return (
    <Card onPress={onPress} style={styles.card}>
      <GradientBackground />
      <Row style={styles.figures}>
        <Stack fill gap="none">
          <Text variant="caption" color="onGradientMuted">
            Total cases
          </Text>
          <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
            <AnimatedCount count={figures.cases.total} />
          </Text>
          <Text variant="caption" color="onGradientMuted">
            {[`${formatNumber(monthDelta.thisMonthCount)} ${monthName}`, describeDifference(monthDelta)].join(
              separator,
            )}
          </Text>
        </Stack>
        <Stack gap="xs" style={styles.ring}>
          <ProgressRing isOnGradient label="Requirements" percent={figures.requirementPercent} />
          <Text aria-hidden variant="caption" color="onGradientMuted" maxFontSizeMultiplier={1.3}>
            Requirements
          </Text>
        </Stack>
      </Row>
      <StarterTargetsNotice fellowship={fellowship} variant="small" weight="regular" color="onGradientMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, overflow: 'hidden'},
  figures: {alignItems: 'flex-end'},
  ring: {alignItems: 'center'},
});
