import {useApiPages} from '../../api/hooks';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {NextPageButton} from '../../components/NextPageButton';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Thumbnail} from '../../components/Thumbnail';
import {formatLocalDate, joinDetails} from '../../domain/formatting';
import {KIND_ICONS, KIND_LABELS} from './AnnouncementCard';

export function AdminAnnouncementsScreen({navigation}) {
  const query = useApiPages('/admin/announcements');
  const createPost = () => navigation.navigate('AnnouncementEditor');

  function renderPosts() {
    if (query.items.length === 0) {
      return (
        <EmptyState icon="bullhorn-outline" title="No posts yet" message="Everyone sees a published post under More.">
          <Button label="Write the first post" onPress={createPost} />
        </EmptyState>
      );
    }
    return (
      <RowGroup>
        {query.items.map(({id, kind, title, publishedAt}) => (
          <ListRow
            key={id}
            leading={<Thumbnail icon={KIND_ICONS[kind]} />}
            title={title}
            subtitle={joinDetails(KIND_LABELS[kind], publishedAt && formatLocalDate(publishedAt))}
            trailing={publishedAt ? <Badge label="Published" tone="success" /> : <Badge label="Draft" tone="warning" />}
            onPress={() => navigation.navigate('AnnouncementEditor', {announcementId: id})}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen title="Posts" width="list" actions={<Button isCompact label="New post" icon="plus" onPress={createPost} />}>
      <QueryContent query={query}>{renderPosts}</QueryContent>
      <NextPageButton query={query} />
    </Screen>
  );
}
