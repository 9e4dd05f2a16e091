import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Thumbnail} from '../../components/Thumbnail';
import {formatLocalDate} from '../../domain/formatting';
import {KIND_ICONS} from './announcementKinds';

export function AnnouncementCard({announcement: {kind, title, body, publishedAt}, isUnread}) {
  return (
    <Card>
      <Row gap="md">
        <Thumbnail icon={KIND_ICONS[kind]} />
        <Stack fill>
          <Text variant="caption" weight="medium" color="textMuted">
            {formatLocalDate(publishedAt)}
          </Text>
        </Stack>
        {isUnread && <Badge label="New" />}
      </Row>
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text selectable>{body}</Text>
      </Stack>
    </Card>
  );
}
