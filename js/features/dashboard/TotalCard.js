import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {GradientBackground} from '../../components/GradientBackground';
import {Row, Stack} from '../../components/Layout';
import {ProgressRing} from '../../components/ProgressRing';
import {Text} from '../../components/Text';
import {formatNumber} from '../../domain/formatting';
import {formatMonth} from '../../domain/months';
import {StarterTargetsNotice} from '../stats/RequirementsCard';

/** "21 this month · +3 vs 18 in Dec". */
function describeDelta({thisMonthCount, lastMonthCount, lastMonth, difference}) {
  const signedDifference = `${difference < 0 ? '−' : '+'}${formatNumber(Math.abs(difference))}`;
  return `${formatNumber(thisMonthCount)} this month · ${signedDifference} vs ${formatNumber(lastMonthCount)} in ${formatMonth(lastMonth, 'MMM')}`;
}

export function TotalCard({figures, fellowship, onPress}) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <GradientBackground />
      <Row>
        <Stack fill gap="none">
          <Text variant="caption" color="onGradientMuted">
            Total cases
          </Text>
          <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
            {formatNumber(figures.cases.total)}
          </Text>
          <Text variant="caption" color="onGradientMuted">
            {describeDelta(figures.monthDelta)}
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
  card: {gap: 8, overflow: 'hidden'},
  ring: {alignItems: 'center'},
});
