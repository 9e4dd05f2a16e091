// The parts that the roster's cards and its table share.
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Avatar} from '../../../components/content/Thumbnail';
import {Row, Stack} from '../../../components/layout/Layout';
import {Badge} from '../../../components/status/Badge';
import {describeGaps} from '../../../domain/progress/pace';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {useIsNarrowLayout} from '../../../theme/layout';

export function FellowIdentity({name, subtitle}) {
  const hasAvatar = !useIsNarrowLayout();
  return (
    <Row fill gap="md">
      {hasAvatar && <Avatar name={name} />}
      <Stack fill gap="none">
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

function getPaceBadgeProps({hasStarted, surgicalGaps, minorGaps, requirementPercent}) {
  if (!hasStarted) {
    return {tone: 'neutral', label: 'Not started'};
  }
  if (surgicalGaps.length > 0) {
    return {tone: 'warning', label: `${formatNumber(surgicalGaps[0].paceGap)} behind`};
  }
  if (minorGaps.length > 0) {
    return {tone: 'neutral', label: 'Minor gaps'};
  }
  return {tone: 'success', icon: 'check', label: requirementPercent === 100 ? 'All met' : 'On pace'};
}

export function PaceStatus({figures}) {
  const gaps = figures.surgicalGaps.length > 0 ? figures.surgicalGaps : figures.minorGaps;
  return (
    <Row wrap>
      <Badge {...getPaceBadgeProps(figures)} />
      {gaps.length > 0 && (
        <Text variant="caption" color="textMuted" style={styles.gaps}>
          {describeGaps(gaps)}
        </Text>
      )}
    </Row>
  );
}

const STREAK_ICONS = {
  day: {name: 'fire', color: 'warning'},
  week: {name: 'calendar-check-outline', color: 'primary'},
};

/** `unit` is 'day' or 'week'. */
export function Streak({count, unit, text = formatCount(count, unit)}) {
  const {name, color} = STREAK_ICONS[unit];
  return (
    <Row gap="xs">
      <Icon name={name} size={18} color={count > 0 ? color : 'chartNeutral'} />
      <Text variant="caption" weight="medium" color={count > 0 ? 'text' : 'textMuted'}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The text wraps beside the badge, and moves below it only if less than `flexBasis` remains.
  gaps: {flexBasis: 140, flexGrow: 1},
});
