import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {Badge} from '../../components/status/Badge';
import {formatLocalDate} from '../../domain/text/formatting';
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
