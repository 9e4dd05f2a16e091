import {LevelBars} from '../../components/charts/LevelBars';
import {Text} from '../../components/content/Text';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {ZWISCH_LEVEL_LABELS} from '../../domain/text/labels';

export function WaitingBadge() {
  return <Badge label="Waiting" tone="warning" icon="clock-outline" />;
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
