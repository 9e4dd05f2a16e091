import {LevelBars} from '../../components/charts/LevelBars';
import {Text} from '../../components/content/Text';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {Banner} from '../../components/status/Banner';
import {describeDelivery, describeRequestedOperation, hasChangedSinceRating} from '../../domain/feedback/requests';
import {formatDate, joinDetails} from '../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../domain/text/labels';

export function WaitingBadge({label = 'Waiting'}) {
  return <Badge label={label} tone="warning" icon="clock-outline" />;
}

/** The state of an open `request`. */
export function DeliveryBadge({request}) {
  const label = describeDelivery(request);
  return request.emailedAt ? <Badge label={label} icon="email-outline" /> : <WaitingBadge label={label} />;
}

/** Says what an answer rated, if the case's current `operation` differs from that. */
export function RatedOperationNotice({operation, ratedOperation}) {
  if (!hasChangedSinceRating(operation, ratedOperation)) {
    return null;
  }
  const description = joinDetails(describeRequestedOperation(ratedOperation), formatDate(ratedOperation.surgeryDate));
  return <Banner icon="history" message={`The case was edited later. This feedback is about ${description}.`} />;
}

export function AnsweredBadge() {
  return <Badge label="Answered" tone="success" icon="check" />;
}

/** The fellow's note, then the level and the comment. Each part is optional. */
export function FeedbackContent({request: {note, zwischLevel, comment}}) {
  if (!note && !zwischLevel) {
    return null;
  }
  return (
    <Stack gap="sm">
      {Boolean(note) && <Text color="textMuted">“{note}”</Text>}
      {zwischLevel && (
        <Row>
          <Row aria-hidden>
            <LevelBars level={zwischLevel} barWidth={5} />
          </Row>
          <Text weight="semibold" color="primary">
            {ZWISCH_LEVEL_LABELS[zwischLevel]}
          </Text>
        </Row>
      )}
      {Boolean(comment) && <Text>{comment}</Text>}
    </Stack>
  );
}
