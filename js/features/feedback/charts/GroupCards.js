import {StyleSheet} from 'react-native';
import {GroupThumbnail} from '../../../components/cases/GroupThumbnail';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {Row, Stack} from '../../../components/layout/Layout';
import {describeRatings, groupRatings, listRatingDetails} from '../../../domain/feedback/autonomy';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {joinDetails} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {useIsNarrowLayout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {RatingPlot} from './RatingPlot';

const MAX_SPOKEN_RATINGS = 12;

/** A card headed by a procedure group's drawing, its name and `details`. Other props go to Card. */
export function GroupCard({group, details, trailing, children, ...props}) {
  const subtitle = useIsNarrowLayout() ? details.join('\n') : joinDetails(...details);
  return (
    <Card {...props} style={[styles.card, children && styles.cardWithPlot]}>
      <Row gap="md">
        <GroupThumbnail group={group} />
        <Stack fill gap="none">
          <Text weight="semibold">{GROUP_LABELS[group]}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

function describePlot({group, ratings}) {
  const levels = ratings.slice(-MAX_SPOKEN_RATINGS).map(({zwischLevel}) => ZWISCH_LEVEL_LABELS[zwischLevel]);
  return `${GROUP_LABELS[group]}, ${describeRatings(ratings)}. Recent levels, oldest first: ${levels.join(', ')}`;
}

/** One plot for each procedure group of a fellow's `ratings`, which are latest first. */
export function RatedGroupCards({ratings, onSelectGroup}) {
  return (
    <>
      <Text variant="caption" color="textMuted">
        Each dot is one answer, from Show and tell at the bottom to Supervision only at the top.
      </Text>
      {groupRatings(ratings).map((series) => (
        <GroupCard
          key={series.group}
          group={series.group}
          details={listRatingDetails(series.ratings)}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          label={describePlot(series)}
          onPress={() => onSelectGroup(series.group)}>
          <RatingPlot {...series} />
        </GroupCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingVertical: SPACING.md},
  cardWithPlot: {paddingBottom: 10},
});
