import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {describeProjection} from '../../domain/progress/requirements';
import {formatNumber, joinDetails} from '../../domain/text/formatting';

/** Pace uses the primary count, so a requirement that also accepts assisting cases shows that count. */
function describeRole({role, count, primaryCount}) {
  if (role === 'primary') {
    return 'As primary';
  }
  return primaryCount < count && `${formatNumber(primaryCount)} as primary`;
}

/** One requirement's count, bar, pace mark and projection. */
export function RequirementBar({progress, fellowship, hasChevron = false}) {
  const {label, count, minimum, fraction, expectedCount, paceGap, isMet} = progress;
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
        <Row>
          {paceGap > 0 && <Badge tone="warning" label={`${formatNumber(paceGap)} behind pace`} />}
          {isMet && <Icon name="check-circle" size={18} color="success" />}
          <Text color="textMuted">
            <Text weight="semibold">{formatNumber(count)}</Text> / {formatNumber(minimum)}
          </Text>
        </Row>
      </Row>
      <ProgressBar
        fraction={fraction}
        markFraction={isMet ? 0 : expectedCount / minimum}
        color={paceGap > 0 ? 'accent' : 'brand'}
      />
      <Row spread>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {joinDetails(describeRole(progress), describeProjection(progress, fellowship))}
        </Text>
        {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({label: {flex: 1, minWidth: 96}});
