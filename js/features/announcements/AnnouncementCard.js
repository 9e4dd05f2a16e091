import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Thumbnail} from '../../components/Thumbnail';
import {formatLocalDate} from '../../domain/formatting';

export const KIND_LABELS = {announcement: 'Announcements', whats_new: 'What’s New'};
export const KIND_ICONS = {announcement: 'bullhorn-outline', whats_new: 'creation-outline'};

export function AnnouncementCard({announcement: {kind, title, body, publishedAt}, isUnread}) {
  return (
    <Card>
      <Row gap="md">
        <Thumbnail icon={KIND_ICONS[kind]} />
        <Stack fill gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatLocalDate(publishedAt)}
          </Text>
        </Stack>
        {isUnread && <Badge label="New" />}
      </Row>
      <Text selectable>{body}</Text>
    </Card>
  );
}
