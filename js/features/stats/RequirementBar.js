import {StyleSheet} from 'react-native';
import {AnimatedCount} from '../../components/charts/AnimatedCount';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Row, Stack} from '../../components/layout/Layout';
import {isSurgicalGap} from '../../domain/progress/pace';
import {describeProjection} from '../../domain/progress/projection';
import {describeCountedRoles} from '../../domain/progress/requirements';
import {formatNumber, joinDetails} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {PaceBadge} from './PaceBadge';

/** One requirement's count, bar, pace mark and projection. */
export function RequirementBar({progress, fellowship, hasChevron = false}) {
  const {label, count, minimum, fraction, expectedCount, paceGap, isMet} = progress;
  const isWide = useIsWideLayout();
  const details = [describeProjection(progress, fellowship), describeCountedRoles(progress)].filter(Boolean);
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text weight="medium" style={styles.name}>
          {label}
        </Text>
        <Row spread wrap style={styles.status}>
          {paceGap > 0 && <PaceBadge progress={progress} />}
          {isMet && <Icon name="check-circle" size={18} color="success" />}
          <Text color="textMuted">
            <Text weight="semibold">
              <AnimatedCount count={count} />
            </Text>{' '}
            / {formatNumber(minimum)}
          </Text>
        </Row>
      </Row>
      <ProgressBar
        fraction={fraction}
        markFraction={isMet ? 0 : expectedCount / minimum}
        color={isSurgicalGap(progress) ? 'accent' : 'brand'}
      />
      <Row spread>
        <Text variant="caption" color="textMuted" style={styles.details}>
          {isWide ? joinDetails(...details) : details.join('\n')}
        </Text>
        {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The name takes the free space of a shared line. The status fills a line of its own.
  name: {flexGrow: 1000, flexShrink: 1},
  status: {flexGrow: 1, flexShrink: 1},
  details: {flex: 1},
});
