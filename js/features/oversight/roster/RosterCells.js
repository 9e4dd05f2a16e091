// The parts that the roster's cards and its table share.
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Avatar} from '../../../components/content/Thumbnail';
import {Row, Stack} from '../../../components/layout/Layout';
import {Badge} from '../../../components/status/Badge';
import {formatCount, formatNumber} from '../../../domain/text/formatting';

export function FellowIdentity({name, subtitle}) {
  return (
    <Row fill gap="md">
      <Avatar name={name} />
      <Stack fill gap="none">
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}

/** "Scleral buckle and 2 more". */
function describeGaps([largestGap, ...otherGaps]) {
  return otherGaps.length > 0 ? `${largestGap.label} and ${otherGaps.length} more` : largestGap.label;
}

export function PaceStatus({figures: {behindPace, requirementPercent}}) {
  if (behindPace.length === 0) {
    return (
      <Row>
        <Badge tone="success" icon="check" label={requirementPercent === 100 ? 'All met' : 'On pace'} />
      </Row>
    );
  }
  return (
    <Row wrap>
      <Badge tone="warning" label={`${formatNumber(behindPace[0].paceGap)} behind`} />
      <Text variant="caption" color="textMuted">
        {describeGaps(behindPace)}
      </Text>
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
